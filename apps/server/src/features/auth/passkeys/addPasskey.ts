import type { PasskeyAttestation } from '@kinrelay/shared/auth/passkeySchemas';
import type { AddPasskeyRequest } from '@kinrelay/shared/auth/securitySchemas';
import type { User } from '@kinrelay/shared/auth/userSchemas';
import type { WebAuthnCredential } from '@simplewebauthn/server';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { BadRequestError, ConflictError } from '../../../http/errors';
import type { Caller } from '../authenticateSession';
import { countPasskeys, getUser } from '../getUser';
import { assertCanChangeSignIn, lockAccount } from '../lockAccount';
import { notifySecurityChange } from '../notifySecurityChange';
import { passkeys } from '../tables';
import { consumeChallenge } from './challenges';
import { toWebAuthnResponse } from './toWebAuthnResponse';

const MAX_PASSKEY_COUNT = 10;

/** The COSE identifiers of ES256 and RS256. */
export const SUPPORTED_ALGORITHM_IDS = [-7, -257];

export function assertBelowPasskeyLimit(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEY_COUNT) {
    throw new ConflictError(
      'passkey_limit_reached',
      `passkeyCount ${passkeyCount} has reached MAX_PASSKEY_COUNT ${MAX_PASSKEY_COUNT}`
    );
  }
}

async function verifyAttestation(
  dependencies: Dependencies,
  attestation: PasskeyAttestation
): Promise<WebAuthnCredential> {
  const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
  const verification = await verifyRegistrationResponse({
    ...(await consumeChallenge(dependencies, attestation.response.clientDataJSON)),
    response: toWebAuthnResponse(attestation),
    supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
  }).catch(() => null);
  if (!verification?.verified) {
    throw new BadRequestError('passkey_invalid', 'credential failed attestation verification');
  }
  return verification.registrationInfo.credential;
}

export async function addPasskey(
  dependencies: Dependencies,
  caller: Caller,
  { credential, deviceName, encryptedPrivateKey }: AddPasskeyRequest
): Promise<User> {
  // Checked before the challenge is consumed, so that the request works after re-verification.
  assertCanChangeSignIn(caller, dependencies.clock.now());
  const { publicKey, counter } = await verifyAttestation(dependencies, credential);

  return runInTransaction(dependencies, async (context) => {
    const user = await lockAccount(context, caller);
    assertBelowPasskeyLimit(await countPasskeys(context, user.id));
    const { rowCount } = await context.database
      .insert(passkeys)
      .values({
        userId: user.id,
        credentialId: credential.id,
        credentialPublicKey: Buffer.from(publicKey).toString('base64url'),
        counter,
        deviceName,
        encryptedPrivateKey,
        createdAt: context.now,
      })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new ConflictError('passkey_exists', 'credential.id is already registered');
    }
    await notifySecurityChange(context, user, {
      kind: 'passkey_added',
      title: 'A passkey was added to your account',
      description: `It was made on ${deviceName}, and it can sign in to your account.`,
    });
    return getUser(context, user.id);
  });
}
