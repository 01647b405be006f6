import type { PasskeyAssertion } from '@kinrelay/shared/auth/passkeySchemas';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies';
import { BadRequestError } from '../../../http/errors';
import { passkeys } from '../tables';
import { consumeChallenge } from './challenges';
import { toWebAuthnResponse } from './toWebAuthnResponse';

/** Returns the passkey that signed `assertion`. A synced passkey always reports counter 0. */
export async function verifyAssertion(
  dependencies: Dependencies,
  assertion: PasskeyAssertion
): Promise<typeof passkeys.$inferSelect> {
  const { database } = dependencies;
  const expectations = await consumeChallenge(dependencies, assertion.response.clientDataJSON);
  const [passkey] = await database
    .select()
    .from(passkeys)
    .where(eq(passkeys.credentialId, assertion.id));
  if (!passkey) {
    throw new BadRequestError('passkey_invalid', 'credential.id is not registered');
  }

  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  const verification = await verifyAuthenticationResponse({
    ...expectations,
    response: toWebAuthnResponse(assertion),
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(Buffer.from(passkey.credentialPublicKey, 'base64url')),
      counter: passkey.counter,
    },
  }).catch(() => null);
  if (!verification?.verified) {
    throw new BadRequestError('passkey_invalid', 'credential failed assertion verification');
  }

  await database
    .update(passkeys)
    .set({ counter: verification.authenticationInfo.newCounter })
    .where(eq(passkeys.id, passkey.id));
  return passkey;
}
