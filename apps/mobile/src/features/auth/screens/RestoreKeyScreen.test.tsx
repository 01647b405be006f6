import { encryptPrivateKey } from '@kinrelay/shared/auth/privateKeyBackup';
import { screen } from '@testing-library/react-native';
import { useSessionStore } from '@/store/useSessionStore';
import {
  confirmRecoveryKey,
  fillField,
  KEY_BACKUP,
  pressButton,
  PRIVATE_KEY,
  RECOVERY_KEY,
} from '../../../../test/authFixtures';
import { PRF_OUTPUT } from '../../../../test/fakes/FakePasskeys';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { AuthRuntime } from '../components/AuthRuntime';
import { RestoreKeyScreen } from './RestoreKeyScreen';

const device = setUpDevice();

/** `encryptedPrivateKey` is the copy that re-verification returns. */
function renderRestoreKey(encryptedPrivateKey) {
  const user = setSignedInUser({ publicKey: KEY_BACKUP.publicKey, hasPasskey: true });
  useSessionStore.setState({ hasPrivateKey: false });
  device.api.setResponse('POST /auth/passkey-options');
  device.api.setResponse('POST /auth/reverify', { data: { user, encryptedPrivateKey } });
  device.api.setResponse('PUT /me/key-pair', ({ body }) => ({
    data: { ...user, publicKey: body.publicKey },
  }));
  renderScreen(
    <>
      <RestoreKeyScreen />
      <AuthRuntime />
    </>
  );
}

async function startReplacement() {
  await pressButton('I have lost my recovery key');
  await pressButton('Replace my key');
  await screen.findByText('Confirm that it is you');
  await pressButton('Use my passkey');
}

it('restores the private key from the recovery key', async () => {
  renderRestoreKey(KEY_BACKUP.encryptedPrivateKey);

  await fillField('Recovery key', RECOVERY_KEY);
  await pressButton('Continue');

  await screen.findByText('This phone has your key');
  expect(await device.credentialStore.getCredential('privateKey')).toBe(PRIVATE_KEY);
});

it('names the cause when the recovery key is incomplete', async () => {
  renderRestoreKey(null);

  await fillField('Recovery key', '0123-4567');
  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/has 32 letters and numbers/);
});

it('points to the recovery key when the passkey has no copy', async () => {
  renderRestoreKey(null);

  await pressButton('Restore with my passkey');

  expect(await screen.findByText(/Use your recovery key/)).toBeOnTheScreen();
});

it('replaces a lost key pair after a warning', async () => {
  renderRestoreKey(null);

  await startReplacement();
  await confirmRecoveryKey();

  await screen.findByText('This phone has your key');
  expect(useSessionStore.getState().user.publicKey).not.toBe(KEY_BACKUP.publicKey);
});

it('keeps the key pair when re-verification restores it', async () => {
  renderRestoreKey(encryptPrivateKey(PRIVATE_KEY, PRF_OUTPUT));

  await startReplacement();

  await screen.findByText('This phone has your key');
  expect(device.api.getRequests('PUT /me/key-pair')).toEqual([]);
});
