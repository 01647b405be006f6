import { decryptPrivateKey } from '@kinrelay/shared/auth/privateKeyBackup';
import { parseRecoveryKey } from '@kinrelay/shared/auth/recoveryKey';
import { screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '@/store/useSessionStore';
import {
  CODE_TOKEN_RESPONSE,
  confirmRecoveryKey,
  fillField,
  KEY_BACKUP,
  pressButton,
  PRIVATE_KEY,
} from '../../../../test/authFixtures';
import { buildErrorResponse } from '../../../../test/fakes/FakeApi';
import { renderScreen } from '../../../../test/renderScreen';
import { buildUser, setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { DevicesScreen } from './DevicesScreen';
import { NewRecoveryKeyScreen } from './NewRecoveryKeyScreen';
import { PasskeysScreen } from './PasskeysScreen';
import { SecondAddressScreen } from './SecondAddressScreen';
import { SecurityScreen } from './SecurityScreen';
import { SignInAddressScreen } from './SignInAddressScreen';

const TIMESTAMP = '2027-02-14T12:00:00Z';
const USER = buildUser({ publicKey: KEY_BACKUP.publicKey, hasPasskey: true });
const RESET = {
  id: 'reset-1',
  displayName: 'Sofia Alvarez',
  isOwn: false,
  canApprove: true,
  needsApproval: true,
  completesAt: TIMESTAMP,
};

const device = setUpDevice();

beforeEach(() => {
  setSignedInUser(USER);
  const session = { createdAt: TIMESTAMP, lastUsedAt: TIMESTAMP };
  device.api.setResponse('GET /me/security', {
    data: {
      recoveryKeyCreatedAt: TIMESTAMP,
      passkeys: [
        { id: 'passkey-1', deviceName: 'iPhone', createdAt: TIMESTAMP, hasPrivateKey: true },
      ],
      sessions: [
        { ...session, id: 'session-1', deviceName: 'iPhone', isCurrent: true },
        { ...session, id: 'session-2', deviceName: 'Pixel 9', isCurrent: false },
      ],
    },
  });
});

function waitForRequest(route) {
  return waitFor(() => expect(device.api.getRequests(route)).toHaveLength(1));
}

it('opens the device list', async () => {
  const { navigation } = renderScreen(<SecurityScreen />);

  await pressButton('Signed-in phones, 2 phones');

  expect(navigation.navigate).toHaveBeenCalledWith('Devices');
});

it('offers recovery when the keychain lacks the private key', async () => {
  useSessionStore.setState({ hasPrivateKey: false });
  const { navigation } = renderScreen(<SecurityScreen />);

  await pressButton('Restore my key');

  expect(navigation.navigate).toHaveBeenCalledWith('RestoreKey');
});

it('removes a reset from the screen once it is cancelled', async () => {
  device.api.setResponse('GET /auth/resets', { data: [RESET] });
  device.api.setResponse('POST /auth/resets/reset-1/cancel', () =>
    device.api.setResponse('GET /auth/resets', { data: [] })
  );
  renderScreen(<SecurityScreen />);

  await pressButton('Cancel the reset');

  await waitFor(() => expect(screen.queryByText(/is being reset/)).not.toBeOnTheScreen());
});

it('approves a reset after a confirmation', async () => {
  device.api.setResponse('GET /auth/resets', { data: [RESET] });
  renderScreen(<SecurityScreen />);

  await pressButton('Approve');
  await pressButton('Approve the reset');

  await waitForRequest('POST /auth/resets/reset-1/approve');
});

it('revokes the session of another phone', async () => {
  renderScreen(<DevicesScreen />);

  await pressButton('Sign out Pixel 9');
  await pressButton('Sign out and erase');

  await waitForRequest('DELETE /me/sessions/session-2');
});

it('explains why the only second factor cannot be removed', async () => {
  device.api.setResponse(
    'DELETE /me/passkeys/passkey-1',
    buildErrorResponse(409, 'second_factor_required')
  );
  renderScreen(<PasskeysScreen />);

  await pressButton('Remove the passkey made on iPhone');
  await pressButton('Remove passkey');

  expect(await screen.findByText(/needs a passkey or a second e-mail address/)).toBeOnTheScreen();
});

it('adds a passkey without generating a key when the keychain is empty', async () => {
  device.api.setResponse('POST /me/passkeys/options');
  renderScreen(<PasskeysScreen />);

  await pressButton('Add a passkey');

  await waitForRequest('POST /me/passkeys');
  expect(await device.credentialStore.getCredential('privateKey')).toBeNull();
});

it('changes the sign-in address', async () => {
  device.api.setResponse('POST /me/addresses/sign-in/code', CODE_TOKEN_RESPONSE);
  device.api.setResponse('PUT /me/addresses/sign-in', {
    data: { ...USER, email: 'maria@example.com' },
  });
  const { navigation } = renderScreen(<SignInAddressScreen />);

  await fillField('New e-mail address', 'maria@example.com');
  await pressButton('Send code');
  await fillField('6-digit code', '047193');

  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
  expect(useSessionStore.getState().user.email).toBe('maria@example.com');
});

it('removes the second address of a user who has a passkey', async () => {
  renderScreen(<SecondAddressScreen />);

  await pressButton('Remove my second address');
  await pressButton('Remove address');

  await waitForRequest('DELETE /me/addresses/second');
});

it('backs up the same private key under a new recovery key', async () => {
  await device.credentialStore.setCredential('privateKey', PRIVATE_KEY);
  device.api.setResponse('PUT /me/recovery-key', { data: USER });
  renderScreen(<NewRecoveryKeyScreen />);

  const recoveryKey = await confirmRecoveryKey();

  await screen.findByText('Your new recovery key is ready');
  const [{ body }] = device.api.getRequests('PUT /me/recovery-key');
  expect(decryptPrivateKey(body.encryptedPrivateKey, parseRecoveryKey(recoveryKey))).toBe(
    PRIVATE_KEY
  );
});
