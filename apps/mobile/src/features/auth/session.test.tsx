import { CodedError } from '@kinrelay/shared/common/CodedError';
import { waitFor, screen } from '@testing-library/react-native';
import { setNoteDraft } from '@/features/staffPlans/store/useStaffPlanDraftStore';
import { useEditQueueStore } from '@/store/useEditQueueStore';
import { refreshUser, restoreSession, useSessionStore } from '@/store/useSessionStore';
import { useUploadQueueStore } from '@/store/useUploadQueueStore';
import { pressButton, PRIVATE_KEY } from '../../../test/authFixtures';
import { buildErrorResponse } from '../../../test/fakes/FakeApi';
import { listQueuedEdits } from '../../../test/recordFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { buildUser, setSignedInUser } from '../../../test/sessionFixtures';
import { setUpDevice } from '../../../test/setUpDevice';
import { AuthRuntime } from './components/AuthRuntime';
import { SignOutButton } from './components/SignOutButton';
import { confirmUserPresence } from './confirmUserPresence';
import { runWithReverification } from './reverification';
import { SessionLoadingScreen } from './screens/SessionLoadingScreen';
import { signOut } from './signOut';

const UNSENT_ENTRY = { edit: { type: 'setNoneKnown' }, status: { state: 'unsent' } };

const device = setUpDevice();

function waitForStatus(expectedStatus) {
  return waitFor(() => expect(useSessionStore.getState().status).toBe(expectedStatus));
}

describe('loading the user', () => {
  it('signs in from a keychain token when no user is stored', async () => {
    device.api.setResponse('GET /me', { data: buildUser() });
    await device.credentialStore.setCredential('sessionToken', 'token');
    await restoreSession();

    renderScreen(<SessionLoadingScreen />);

    await waitForStatus('signedIn');
  });

  it('does not count a private key that belongs to another public key', async () => {
    setSignedInUser();
    await device.credentialStore.setCredential('privateKey', PRIVATE_KEY);
    device.api.setResponse('GET /me', { data: buildUser({ publicKey: 'replaced' }) });

    await refreshUser();

    expect(useSessionStore.getState().hasPrivateKey).toBe(false);
  });

  it('ignores a response that arrives after sign-out', async () => {
    setSignedInUser();
    device.api.setResponse('GET /me', () => signOut().then(() => ({ data: buildUser() })));

    await refreshUser();

    expect(useSessionStore.getState().user).toBeNull();
  });

  it.each([
    [{}, 'expired'],
    [{ isRevoked: true }, 'signedOut'],
  ])('maps session_invalid with details %j to status %s', async (details, expectedStatus) => {
    setSignedInUser();
    device.api.setResponse('GET /me', buildErrorResponse(401, 'session_invalid', details));

    renderScreen(<AuthRuntime />);

    await waitForStatus(expectedStatus);
  });
});

describe('signing out', () => {
  beforeEach(() => {
    setSignedInUser();
    useEditQueueStore.setState({ entries: [UNSENT_ENTRY, UNSENT_ENTRY] });
  });

  it('warns about queued edits, drafts and uploads first', async () => {
    setNoteDraft('plan-1', { text: 'Ate well' });
    useUploadQueueStore.setState({ uploads: [{ status: { state: 'waiting' } }] });
    renderScreen(<SignOutButton />);

    await pressButton('Sign out');

    expect(
      await screen.findByText(/This phone has 2 changes and 1 draft and 1 upload/)
    ).toBeOnTheScreen();
  });

  it('discards queued edits once confirmed', async () => {
    renderScreen(<SignOutButton />);

    await pressButton('Sign out');
    await pressButton('Discard and sign out');

    await waitForStatus('signedOut');
    expect(listQueuedEdits()).toEqual([]);
  });

  it('removes a picked file that was never added', async () => {
    await device.fileCache.writeText('tmp/card.jpg', 'image');

    await signOut();

    expect(await device.fileCache.listDirectory('tmp')).toEqual([]);
  });

  it('removes credentials, files and notifications while offline', async () => {
    await device.credentialStore.setCredential('sessionToken', 'token');
    await device.credentialStore.setCredential('privateKey', PRIVATE_KEY);
    await device.fileCache.writeText('files/card.jpg', 'image');
    device.localNotifications.scheduledNotifications = [{ id: 'check-in' }];

    await signOut();

    expect([...device.credentialStore.credentials.keys()]).toEqual(['storageKey']);
    expect(await device.fileCache.listDirectory('files')).toEqual([]);
    expect(device.localNotifications.scheduledNotifications).toEqual([]);
  });
});

describe('re-verification', () => {
  const refusal = new CodedError('reverification_required', '');

  beforeEach(() => {
    const user = setSignedInUser({ hasPasskey: true });
    device.api.setResponse('POST /auth/passkey-options');
    device.api.setResponse('POST /auth/reverify', { data: { user, encryptedPrivateKey: null } });
    renderScreen(<AuthRuntime />);
  });

  it('runs the action again after the second factor', async () => {
    const action = jest.fn().mockRejectedValueOnce(refusal).mockResolvedValue('saved');

    const result = runWithReverification(action);
    await pressButton('Use my passkey');

    await expect(result).resolves.toBe('saved');
  });

  it('rethrows the refusal when the user closes the dialog', async () => {
    const result = runWithReverification(() => Promise.reject(refusal)).catch((error) => error);

    await pressButton('Close');

    expect(await result).toBe(refusal);
  });

  it.each([
    ['passed', true],
    ['cancelled', false],
  ])('maps the biometric result %s to presence %s', async (biometricResult, expected) => {
    device.biometrics.authenticateUser.mockResolvedValue(biometricResult);

    await expect(confirmUserPresence('Show the number')).resolves.toBe(expected);
  });

  it('confirms presence when biometrics and the passcode are unavailable', async () => {
    device.biometrics.authenticateUser.mockResolvedValue('unavailable');

    const result = confirmUserPresence('Show the number');
    await pressButton('Use my passkey');

    await expect(result).resolves.toBe(true);
  });

  it('confirms presence only after its dialog has closed', async () => {
    device.biometrics.authenticateUser.mockResolvedValue('unavailable');

    const result = confirmUserPresence('Export protected numbers');
    await pressButton('Use my passkey');
    await result;

    expect(screen.queryByText('Confirm that it is you')).toBeNull();
  });
});
