import {
  decryptPrivateKey,
  derivePublicKey,
  encryptPrivateKey,
} from '@kinrelay/shared/auth/privateKeyBackup';
import type { FactorResult } from '@kinrelay/shared/auth/signInSchemas';
import { generateUserKeyPair } from '@kinrelay/shared/keys/userKeyPair';
import { putPasskeyBackup } from '@/services/api/endpoints/security';
import { getServices } from '@/services/Services';
import { readMatchingPrivateKey } from '@/store/useSessionStore';
import type { FactorProof } from './factorProofs';

/** Stores the key before the server learns its public key, so that a crash cannot lose it. */
export async function createPrivateKey(): Promise<string> {
  const { privateKey } = await generateUserKeyPair();
  await getServices().credentialStore.setCredential('privateKey', privateKey);
  return privateKey;
}

/** Keeps the key from an earlier step of enrolment, or from before a reset. */
export async function getEnrolmentPrivateKey(): Promise<string> {
  return (await getServices().credentialStore.getCredential('privateKey')) ?? createPrivateKey();
}

/** Restores the private key from the factor's copy, or gives a passkey the copy that it lacks. */
export async function syncPrivateKey(
  { factor, decryptionSecret }: FactorProof,
  { user, encryptedPrivateKey }: FactorResult
): Promise<void> {
  if (!decryptionSecret) {
    return;
  }
  const restoredKey =
    encryptedPrivateKey && decryptPrivateKey(encryptedPrivateKey, decryptionSecret);
  if (restoredKey && derivePublicKey(restoredKey) === user.publicKey) {
    await getServices().credentialStore.setCredential('privateKey', restoredKey);
    return;
  }

  const localKey = await readMatchingPrivateKey(user);
  if (localKey && factor.method === 'passkey') {
    // A failure must not fail the sign-in. The next use of this passkey tries again.
    await putPasskeyBackup({
      credentialId: factor.credential.id,
      encryptedPrivateKey: encryptPrivateKey(localKey, decryptionSecret),
    }).catch(() => undefined);
  }
}
