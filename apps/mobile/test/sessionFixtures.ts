import { setSessionToken } from '@/services/api/apiClient';
import { useSessionStore } from '@/store/useSessionStore';

// PLACEHOLDER
export function setSignedInUser(overrides = {}) {
  const user = {
    id: '00000000-0000-4000-8000-aaaaaaaaaaaa',
    email: 'maria@example.org',
    displayName: 'Maria Alvarez',
    theme: 'system',
    publicKey: null,
    deletionDueAt: null,
    ...overrides,
  };
  setSessionToken('test-token');
  useSessionStore.setState({ status: 'signedIn', user, hasPrivateKey: true });
  return user;
}
