import {
  passkeyAssertionSchema,
  passkeyAttestationSchema,
} from '@kinrelay/shared/auth/passkeySchemas';
import { CodedError } from '@kinrelay/shared/common/CodedError';
import type { z } from 'zod';
import { parsePasskeyResult } from '@/services/passkeys/parsePasskeyResult';
import type { PasskeyResult, Passkeys } from '@/services/passkeys/Passkeys';

function createExtensions(prfSalt: Uint8Array): AuthenticationExtensionsClientInputs {
  return { prf: { eval: { first: new Uint8Array(prfSalt) } } };
}

async function readResult<Result>(
  credentialSchema: z.ZodType<Result>,
  request: Promise<Credential | null>
): Promise<PasskeyResult<Result> | null> {
  const credential = await request.catch(({ name, message }: DOMException) => {
    if (name === 'NotAllowedError') {
      return null;
    }
    throw new CodedError(
      name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_unavailable',
      message
    );
  });
  return credential instanceof PublicKeyCredential
    ? parsePasskeyResult(credentialSchema, credential.toJSON())
    : null;
}

export const browserPasskeys: Passkeys = {
  createPasskey(options, prfSalt) {
    const publicKey = {
      ...PublicKeyCredential.parseCreationOptionsFromJSON(options),
      extensions: createExtensions(prfSalt),
    };
    return readResult(passkeyAttestationSchema, navigator.credentials.create({ publicKey }));
  },

  getAssertion(options, prfSalt) {
    const publicKey = {
      ...PublicKeyCredential.parseRequestOptionsFromJSON(options),
      extensions: createExtensions(prfSalt),
    };
    return readResult(passkeyAssertionSchema, navigator.credentials.get({ publicKey }));
  },
};
