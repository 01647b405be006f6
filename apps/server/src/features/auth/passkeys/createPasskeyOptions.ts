import type {
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@kinrelay/shared/auth/passkeySchemas';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies';
import type { Caller } from '../authenticateSession';
import { assertCanChangeSignIn } from '../lockAccount';
import { passkeys } from '../tables';
import { assertBelowPasskeyLimit, SUPPORTED_ALGORITHM_IDS } from './addPasskey';
import { createChallenge } from './challenges';

/** Refuses what `addPasskey` would refuse, before the phone stores a passkey that cannot be used. */
export async function createPasskeyCreationOptions(
  dependencies: Dependencies,
  caller: Caller
): Promise<PasskeyCreationOptions> {
  const { database, clock, settings } = dependencies;
  assertCanChangeSignIn(caller, clock.now());
  const credentials = await database
    .select({ id: passkeys.credentialId })
    .from(passkeys)
    .where(eq(passkeys.userId, caller.userId));
  assertBelowPasskeyLimit(credentials.length);

  return {
    challenge: await createChallenge(dependencies),
    rp: { id: settings.passkeyRelyingPartyId, name: 'Kinrelay' },
    user: {
      id: Buffer.from(caller.userId).toString('base64url'),
      name: caller.email,
      displayName: caller.displayName,
    },
    pubKeyCredParams: SUPPORTED_ALGORITHM_IDS.map((alg) => ({ type: 'public-key', alg })),
    excludeCredentials: credentials.map(({ id }) => ({ type: 'public-key', id })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
  };
}

/** Names no credential, so it reveals nothing about any account. */
export async function createPasskeyRequestOptions(
  dependencies: Dependencies
): Promise<PasskeyRequestOptions> {
  return {
    challenge: await createChallenge(dependencies),
    rpId: dependencies.settings.passkeyRelyingPartyId,
    userVerification: 'required',
  };
}
