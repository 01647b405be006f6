import { base64urlnopad } from '@scure/base';
import { z } from 'zod';
import type { PasskeyResult } from './Passkeys';

const prfResultSchema = z.object({
  clientExtensionResults: z.object({
    prf: z.object({ results: z.object({ first: z.string().min(1) }) }),
  }),
});

/** iOS encodes the PRF output as padded base64, and Android as base64url. */
function decodePrfOutput(text: string): Uint8Array {
  return base64urlnopad.decode(text.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, ''));
}

/** Splits a WebAuthn JSON result into the credential for the server and the PRF output. */
export function parsePasskeyResult<Credential>(
  credentialSchema: z.ZodType<Credential>,
  result: unknown
): PasskeyResult<Credential> {
  const prf = prfResultSchema.safeParse(result).data?.clientExtensionResults.prf;
  return {
    credential: credentialSchema.parse(result),
    prfOutput: prf ? decodePrfOutput(prf.results.first) : null,
  };
}
