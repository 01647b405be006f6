import { decryptPrivateKey } from '@kinrelay/shared/auth/privateKeyBackup';
import { parseRecoveryKey } from '@kinrelay/shared/auth/recoveryKey';
import { CodedError } from '@kinrelay/shared/common/CodedError';
import { screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '@/store/useSessionStore';
import {
  CODE_TOKEN_RESPONSE,
  confirmRecoveryKey,
  fillField,
  KEY_BACKUP,
  pressButton,
  PRIVATE_KEY,
  readRecoveryKey,
} from '../../../../test/authFixtures';
import { PRF_OUTPUT } from '../../../../test/fakes/FakePasskeys';
import { renderScreen } from '../../../../test/renderScreen';
import { buildUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { EnrolmentScreen } from './EnrolmentScreen';

const NEW_USER = buildUser({ mfaEnrolled: false, secondEmail: null });
const KEY_FILE_PATH = 'files/exports/Kinrelay recovery key.txt';

const device = setUpDevice();

function renderEnrolment(overrides = {}) {
  useSessionStore.setState({ status: 'enrolling', user: { ...NEW_USER, ...overrides } });
  device.api.setResponse('POST /me/passkeys/options');
  device.api.setResponse('POST /auth/mfa/enrol', { data: buildUser() });
  return renderScreen(<EnrolmentScreen />);
}

async function getSubmittedBackup() {
  await waitFor(() => expect(useSessionStore.getState().status).toBe('signedIn'));
  return device.api.getRequests('POST /auth/mfa/enrol')[0].body;
}

it('asks for the second factor after the name', async () => {
  device.api.setResponse('PATCH /me', ({ body }) => ({ data: { ...NEW_USER, ...body } }));
  renderEnrolment({ displayName: '' });

  await fillField('Your name', 'Maria Alvarez');
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Create a passkey' })).toBeOnTheScreen();
});

it('backs up one private key under both the passkey and the recovery key', async () => {
  device.api.setResponse('POST /me/passkeys', { data: { ...NEW_USER, hasPasskey: true } });
  renderEnrolment();

  await pressButton('Create a passkey');
  const recoveryKey = await confirmRecoveryKey();

  const backup = await getSubmittedBackup();
  const [{ body: passkey }] = device.api.getRequests('POST /me/passkeys');
  const privateKey = await device.credentialStore.getCredential('privateKey');
  expect(privateKey).toHaveLength(43);
  expect(decryptPrivateKey(passkey.encryptedPrivateKey, PRF_OUTPUT)).toBe(privateKey);
  expect(decryptPrivateKey(backup.encryptedPrivateKey, parseRecoveryKey(recoveryKey))).toBe(
    privateKey
  );
});

it('says when the phone cannot create a passkey', async () => {
  device.passkeys.createPasskey.mockRejectedValue(new CodedError('passkey_unavailable', ''));
  renderEnrolment();

  await pressButton('Create a passkey');

  expect(await screen.findByText(/could not use a passkey/)).toBeOnTheScreen();
});

it('accepts a second address in place of a passkey', async () => {
  device.api.setResponse('POST /me/addresses/second/code', CODE_TOKEN_RESPONSE);
  device.api.setResponse('PUT /me/addresses/second', {
    data: { ...NEW_USER, secondEmail: 'maria@example.net' },
  });
  renderEnrolment();

  await pressButton('Use a second e-mail address');
  await fillField('Second e-mail address', 'maria@example.net');
  await pressButton('Send code');
  await fillField('6-digit code', '047193');

  expect(await screen.findByText('Save your recovery key')).toBeOnTheScreen();
});

it('shares the recovery key as a file', async () => {
  renderEnrolment({ hasPasskey: true });
  const recoveryKey = await readRecoveryKey();

  await pressButton('Save or print');

  await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalled());
  expect(await device.fileCache.readText(KEY_FILE_PATH)).toContain(recoveryKey.replace(/\s/g, '-'));
});

it('removes the shared file when the screen closes', async () => {
  const { unmount } = renderEnrolment({ hasPasskey: true });
  await pressButton('Save or print');

  unmount();

  expect(await device.fileCache.readText(KEY_FILE_PATH)).toBeNull();
});

it('does not finish until the user proves a copy of the recovery key', async () => {
  renderEnrolment({ hasPasskey: true });

  await pressButton('I have saved it');
  await fillField('Last 4 characters', 'UUUU');
  await pressButton('Finish');

  expect(await screen.findByText(/That does not match/)).toBeOnTheScreen();
  expect(device.api.getRequests('POST /auth/mfa/enrol')).toEqual([]);
});

it('keeps the key pair after a reset when the phone still holds it', async () => {
  await device.credentialStore.setCredential('privateKey', PRIVATE_KEY);
  renderEnrolment({ hasPasskey: true, publicKey: KEY_BACKUP.publicKey });

  await confirmRecoveryKey();

  expect((await getSubmittedBackup()).publicKey).toBe(KEY_BACKUP.publicKey);
});

it('warns after a reset when the key pair will be replaced', () => {
  renderEnrolment({ hasPasskey: true, publicKey: KEY_BACKUP.publicKey });

  expect(screen.getByText('This also replaces your personal key')).toBeOnTheScreen();
});
