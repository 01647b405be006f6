import type { NewSession } from '@kinrelay/shared/auth/signInSchemas';
import type { User } from '@kinrelay/shared/auth/userSchemas';
import { hasErrorCode } from '@kinrelay/shared/common/CodedError';
import { setSessionToken } from '@/services/api/apiClient';
import { postReverification } from '@/services/api/endpoints/auth';
import { getServices } from '@/services/Services';
import { usePreferencesStore } from '@/store/usePreferencesStore';
import {
  readMatchingPrivateKey,
  refreshUser,
  storeUser,
  useSessionStore,
} from '@/store/useSessionStore';
import type { FactorProof } from './factorProofs';
import { syncPrivateKey } from './privateKey';
import { clearUserData } from './signOut';

/** With no stored user, only a private key that outlived a reinstall can identify the user. */
async function isPreviousUser(user: User): Promise<boolean> {
  const storedUser = useSessionStore.getState().user;
  return storedUser ? storedUser.id === user.id : (await readMatchingPrivateKey(user)) !== null;
}

/** Clears another user's data before the token is set, so that none of it is sent as this user. */
export async function startSession(session: NewSession, proof?: FactorProof): Promise<void> {
  const { token, user } = session;
  if (!(await isPreviousUser(user))) {
    await clearUserData();
  }
  await getServices().credentialStore.setCredential('sessionToken', token);
  setSessionToken(token);
  if (proof) {
    await syncPrivateKey(proof, session);
  }
  if (!useSessionStore.getState().user) {
    usePreferencesStore.setState({ theme: user.theme });
  }
  await storeUser(() => user);
}

export function reverifySession(proof: FactorProof): Promise<void> {
  return storeUser(async () => {
    const result = await postReverification(proof.factor);
    await syncPrivateKey(proof, result);
    return result.user;
  });
}

/** Reloads the user, or erases this phone's data if another phone revoked its session. */
export async function refreshSession(): Promise<void> {
  try {
    await refreshUser();
  } catch (error) {
    if (!hasErrorCode(error, 'session_invalid') || !error.details.isRevoked) {
      throw error;
    }
    await clearUserData();
  }
}
