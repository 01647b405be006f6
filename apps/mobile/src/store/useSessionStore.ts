import { derivePublicKey } from '@kinrelay/shared/auth/privateKeyBackup';
import type { ProfileChanges, User } from '@kinrelay/shared/auth/userSchemas';
import {
  getSessionToken,
  setSessionInvalidListener,
  setSessionToken,
} from '@/services/api/apiClient';
import { fetchUser, patchUser } from '@/services/api/endpoints/user';
import { getServices } from '@/services/Services';
import { createPersistedUserStore } from './createStores';

interface SessionState {
  /**
   * `loadingUser` has a token but no stored user, because the iOS keychain outlives a reinstall.
   * `expired` keeps the cached records readable and pauses the edit queue.
   */
  status: 'signedOut' | 'loadingUser' | 'enrolling' | 'signedIn' | 'expired';
  user: User | null;
  /** The keychain holds the private key of `user.publicKey`. */
  hasPrivateKey: boolean;
}

export const useSessionStore = createPersistedUserStore<SessionState>('session', {
  status: 'signedOut',
  user: null,
  hasPrivateKey: false,
});

function expireSession(): void {
  useSessionStore.setState(({ user }) => ({ status: user?.mfaEnrolled ? 'expired' : 'signedOut' }));
}

/** Returns the keychain's private key if it belongs to `user`. */
export async function readMatchingPrivateKey({ publicKey }: User): Promise<string | null> {
  const privateKey = await getServices().credentialStore.getCredential('privateKey');
  return privateKey && derivePublicKey(privateKey) === publicKey ? privateKey : null;
}

/** Stores the user that `loadUser` returns, unless the session changes in the meantime. */
export async function storeUser(loadUser: () => User | Promise<User>): Promise<void> {
  const token = getSessionToken();
  const user = await loadUser();
  const hasPrivateKey = (await readMatchingPrivateKey(user)) !== null;
  if (getSessionToken() === token) {
    const status = user.mfaEnrolled ? 'signedIn' : 'enrolling';
    useSessionStore.setState({ status, user, hasPrivateKey });
  }
}

/** Runs at start-up, after the stores are hydrated. It does not wait for the network. */
export async function restoreSession(): Promise<void> {
  const { credentialStore } = getServices();
  const token = await credentialStore.getCredential('sessionToken');
  setSessionToken(token);
  setSessionInvalidListener(expireSession);

  if (!token) {
    expireSession();
  } else if (!useSessionStore.getState().user) {
    useSessionStore.setState({ status: 'loadingUser' });
  }
  if (!(await credentialStore.getCredential('privateKey'))) {
    useSessionStore.setState({ hasPrivateKey: false });
  }
}

/** Reloads `user` from `GET /me`. */
export function refreshUser(): Promise<void> {
  return storeUser(fetchUser);
}

export function updateProfile(changes: ProfileChanges): Promise<void> {
  return storeUser(() => patchUser(changes));
}
