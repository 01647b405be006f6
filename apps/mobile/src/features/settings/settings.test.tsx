import { encryptField } from '@kinrelay/shared/keys/fieldEncryption';
import { generateRecordKey, wrapRecordKey } from '@kinrelay/shared/keys/recordKey';
import { generateUserKeyPair } from '@kinrelay/shared/keys/userKeyPair';
import { buildForm, buildId, buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildRecordKeyState } from '@kinrelay/shared/test/keyBuilders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { usePreferencesStore } from '@/store/usePreferencesStore';
import { setCachedRecords } from '../../../test/recordFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { setSignedInUser } from '../../../test/sessionFixtures';
import { setUpDevice } from '../../../test/setUpDevice';
import { AppearanceScreen } from './screens/AppearanceScreen';
import { DataExportScreen } from './screens/DataExportScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { SupportScreen } from './screens/SupportScreen';

const device = setUpDevice();

beforeEach(() => {
  setSignedInUser();
});

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('shows the disclaimer', () => {
  renderScreen(<SettingsScreen />);

  expect(screen.getByText(/gives no legal, financial, tax or medical advice/)).toBeOnTheScreen();
});

it('cancels a scheduled deletion from Settings', async () => {
  setSignedInUser({ deletionDueAt: '2027-03-31T12:00:00Z' });
  renderScreen(<SettingsScreen />);

  pressButton('Keep my account');

  await waitFor(() => expect(device.api.getRequests('DELETE /me/deletion')).toHaveLength(1));
});

it.each([
  ['Dark, Theme', { theme: 'dark' }],
  ['Larger, Text size', { textScale: 1.3 }],
])('stores the choice "%s" while offline', (name, expectedPreference) => {
  renderScreen(<AppearanceScreen />);

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(usePreferencesStore.getState()).toMatchObject(expectedPreference);
});

it('refuses a blank profile name', () => {
  renderScreen(<ProfileScreen />);

  fireEvent.changeText(screen.getByLabelText('Your name'), ' ');
  pressButton('Save');

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
});

it('keeps a support message that could not be sent', async () => {
  renderScreen(<SupportScreen />);

  fireEvent.changeText(screen.getByLabelText('How can we help?'), 'How do I print?');
  pressButton('Send');

  await screen.findByText(/cannot be reached/);
  expect(screen.getByDisplayValue('How do I print?')).toBeOnTheScreen();
});

it('requests the deletion after confirmation', async () => {
  renderScreen(<DeleteAccountScreen />);

  pressButton('Delete my account');
  pressButton('Delete in 30 days');

  await waitFor(() => expect(device.api.getRequests('POST /me/deletion')).toHaveLength(1));
});

describe('DataExportScreen', () => {
  const NUMBERS_PATH = 'files/exports/Daniel Alvarez protected numbers.json';

  async function exportProtectedNumbers() {
    const { publicKey, privateKey } = await generateUserKeyPair();
    const recordKey = generateRecordKey({ recordId: buildId(), keyVersion: 1 });
    const caseNumber = encryptField('P-004417', recordKey, {
      scope: 'guardianship',
      rowId: null,
      fieldKey: 'caseNumber',
    });
    await device.credentialStore.setCredential('privateKey', privateKey);
    setCachedRecords(
      buildRecordSnapshot({
        id: recordKey.recordId,
        forms: { guardianship: buildForm({ caseNumber }) },
        recordKey: buildRecordKeyState({
          keyVersion: 1,
          wrappedKey: await wrapRecordKey(recordKey, publicKey),
        }),
      })
    );
    renderScreen(<DataExportScreen />);
    pressButton(/Export protected numbers/);
    await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalled());
  }

  it('downloads the archive to a file and shares it', async () => {
    setCachedRecords(buildRecordSnapshot());
    renderScreen(<DataExportScreen />);

    pressButton(/Export record and documents/);

    await waitFor(() =>
      expect(device.shareSheet.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ fileName: 'Daniel Alvarez care record.zip' })
      )
    );
  });

  it('writes the decrypted sensitive values to a second file', async () => {
    await exportProtectedNumbers();

    expect(JSON.parse(device.fileCache.files.get(NUMBERS_PATH)).values).toMatchObject([
      { label: 'Guardianship: Case number', value: 'P-004417' },
    ]);
  });

  it('removes the decrypted file when the screen closes', async () => {
    await exportProtectedNumbers();

    screen.unmount();

    expect(device.fileCache.files.has(NUMBERS_PATH)).toBe(false);
  });
});
