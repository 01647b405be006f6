import { createKeyBackup, encryptPrivateKey } from '@kinrelay/shared/auth/privateKeyBackup';
import type { User } from '@kinrelay/shared/auth/userSchemas';
import { CodedError } from '@kinrelay/shared/common/CodedError';
import { postEnrolment } from '@/services/api/endpoints/auth';
import {
  fetchPasskeyCreationOptions,
  postPasskey,
  putKeyPair,
  putRecoveryKey,
} from '@/services/api/endpoints/security';
import { getServices } from '@/services/Services';
import { queryClient } from '@/store/queryClient';
import { readMatchingPrivateKey, storeUser } from '@/store/useSessionStore';
import { PRF_SALT } from './factorProofs';
import { createPrivateKey, getEnrolmentPrivateKey } from './privateKey';
import { runWithReverification } from './reverification';
import { SECURITY_OVERVIEW_QUERY } from './securityQueries';

/** Sends a request that changes the user's sign-in, and shows the result on every screen. */
export async function applySecurityChange(sendRequest: () => Promise<User>): Promise<void> {
  await storeUser(() => runWithReverification(sendRequest));
  await queryClient.invalidateQueries(SECURITY_OVERVIEW_QUERY);
}

export async function addPasskey(user: User): Promise<void> {
  const { passkeys, deviceName } = getServices();
  const options = await runWithReverification(fetchPasskeyCreationOptions);
  const result = await passkeys.createPasskey(options, PRF_SALT);
  if (!result) {
    return;
  }
  const { credential, prfOutput } = result;
  const privateKey = user.mfaEnrolled
    ? await readMatchingPrivateKey(user)
    : await getEnrolmentPrivateKey();
  const encryptedPrivateKey = privateKey && prfOutput && encryptPrivateKey(privateKey, prfOutput);
  await applySecurityChange(() => postPasskey({ credential, deviceName, encryptedPrivateKey }));
}

export async function completeEnrolment(recoveryKey: string): Promise<void> {
  const backup = createKeyBackup(await getEnrolmentPrivateKey(), recoveryKey);
  await storeUser(() => postEnrolment(backup));
}

export async function replaceRecoveryKey(user: User, recoveryKey: string): Promise<void> {
  const privateKey = await readMatchingPrivateKey(user);
  if (!privateKey) {
    throw new CodedError(
      'public_key_mismatch',
      'The keychain has no private key for user.publicKey'
    );
  }
  await applySecurityChange(() => putRecoveryKey(createKeyBackup(privateKey, recoveryKey)));
}

export function replaceKeyPair(recoveryKey: string): Promise<void> {
  // Each attempt stores its own key, because a re-verification between attempts writes the keychain.
  return applySecurityChange(async () =>
    putKeyPair(createKeyBackup(await createPrivateKey(), recoveryKey))
  );
}
