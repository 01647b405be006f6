/* eslint-disable -- PLACEHOLDER */
import { apiClient, setSessionToken } from '@/services/api/apiClient';
import { getServices } from '@/services/Services';
import { createPersistedUserStore } from './createStores';

interface SessionState {
  /** `expired` keeps the cached records readable and pauses the edit queue. */
  status: 'signedOut' | 'enrolling' | 'signedIn' | 'expired';
  user: {
    id: string;
    email: string;
    displayName: string;
    theme: 'light' | 'dark' | 'system';
    publicKey: string | null;
    deletionDueAt: string | null;
  } | null;
  hasPrivateKey: boolean;
}

export const useSessionStore = createPersistedUserStore<SessionState>('session', {
  status: 'signedOut',
  user: null,
  hasPrivateKey: false,
});

/** Runs at start-up, after the stores are hydrated. It must not wait for the network. */
export async function restoreSession(): Promise<void> {
  const token = await getServices().credentialStore.getCredential('sessionToken');
  setSessionToken(token);
  useSessionStore.setState({ status: token ? 'signedIn' : 'signedOut' });
}

/** Reloads `user` from `GET /me`. */
export async function refreshUser(): Promise<void> {
  useSessionStore.setState({ user: (await apiClient.get('/me')).data });
}
