import { setSessionToken } from '@/services/api/apiClient';
import { useSessionStore } from '@/store/useSessionStore';

export function buildUser(overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-aaaaaaaaaaaa',
    email: 'maria@example.org',
    secondEmail: 'maria@example.net',
    displayName: 'Maria Alvarez',
    mfaEnrolled: true,
    hasPasskey: false,
    theme: 'system',
    timeZone: 'America/Chicago',
    publicKey: null,
    deletionDueAt: null,
    ...overrides,
  };
}

export function setSignedInUser(overrides = {}) {
  const user = buildUser(overrides);
  setSessionToken('test-token');
  useSessionStore.setState({ status: 'signedIn', user, hasPrivateKey: true });
  return user;
}
