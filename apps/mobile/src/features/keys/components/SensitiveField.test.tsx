import { decryptField, encryptField } from '@kinrelay/shared/keys/fieldEncryption';
import { generateRecordKey } from '@kinrelay/shared/keys/recordKey';
import {
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildRecordKeyState } from '@kinrelay/shared/test/keyBuilders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState } from 'react-native';
import { useSessionStore } from '@/store/useSessionStore';
import { addRecordKey, setSignedInUserWithKeyPair } from '../../../../test/keyFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { SensitiveField } from './SensitiveField';

const device = setUpDevice();

const LOCATION = { scope: 'coverage', rowId: 'row-1', fieldKey: 'memberIdEnc' };
const MEMBER_NUMBER = 'MCD-0047-1193';

async function createFieldFixture(keyVersion = 1) {
  const { publicKey, privateKey } = await setSignedInUserWithKeyPair();
  const { record, recordKey } = await addRecordKey(buildRecordSnapshot(), publicKey, keyVersion);
  return {
    record,
    recordKey,
    privateKey,
    ciphertext: encryptField(MEMBER_NUMBER, recordKey, LOCATION),
  };
}

function renderField(record, ciphertext) {
  return renderScreen(
    <SensitiveField {...LOCATION} label="Member number" record={record} ciphertext={ciphertext} />
  );
}

/** Returns the mock that receives each new ciphertext. */
function renderEditableField(record, initialCiphertext) {
  const onChange = jest.fn();
  function Editor() {
    const [ciphertext, setCiphertext] = useState(initialCiphertext);
    onChange.mockImplementation(setCiphertext);
    return (
      <SensitiveField
        {...LOCATION}
        label="Member number"
        record={record}
        ciphertext={ciphertext}
        onChange={onChange}
      />
    );
  }
  renderScreen(<Editor />);
  return onChange;
}

async function pressShow() {
  const showButton = await screen.findByRole('button', { name: 'Show Member number' });
  await act(async () => fireEvent.press(showButton));
}

describe('reading', () => {
  it('reveals the value after biometrics, with no request', async () => {
    const { record, ciphertext } = await createFieldFixture();
    renderField(record, ciphertext);

    await pressShow();

    expect(screen.getByText(MEMBER_NUMBER)).toBeOnTheScreen();
    expect(device.api.requests).toEqual([]);
  });

  it('stays masked when biometrics are cancelled', async () => {
    const { record, ciphertext } = await createFieldFixture();
    device.biometrics.authenticateUser.mockResolvedValue('cancelled');
    renderField(record, ciphertext);

    await pressShow();

    expect(screen.queryByText(MEMBER_NUMBER)).toBeNull();
  });

  it('masks the value again in the background', async () => {
    const { record, ciphertext } = await createFieldFixture();
    renderField(record, ciphertext);
    await pressShow();

    act(() => AppState.addEventListener.mock.lastCall[1]('background'));

    expect(screen.getByRole('button', { name: 'Show Member number' })).toBeOnTheScreen();
  });

  it('offers recovery on a phone with an empty keychain', async () => {
    const { record, ciphertext } = await createFieldFixture();
    useSessionStore.setState({ hasPrivateKey: false });
    const { navigation } = renderField(record, ciphertext);

    fireEvent.press(screen.getByRole('button', { name: 'Restore my key' }));

    expect(navigation.navigate).toHaveBeenCalledWith('RestoreKey');
  });

  it('decrypts on a new phone once the private key is restored', async () => {
    const { record, ciphertext, privateKey } = await createFieldFixture();
    await device.credentialStore.removeCredential('privateKey');
    useSessionStore.setState({ hasPrivateKey: false });
    renderField(record, ciphertext);

    await device.credentialStore.setCredential('privateKey', privateKey);
    act(() => void useSessionStore.setState({ hasPrivateKey: true }));
    await pressShow();

    expect(screen.getByText(MEMBER_NUMBER)).toBeOnTheScreen();
  });

  it.each([
    ['Not shared with you', false, 1],
    ['Waiting for Maria Alvarez to open Kinrelay and share the key', true, 1],
    ['Unavailable, because the key that protected it was lost', true, 0],
  ])('says "%s"', (expectedMessage, canReadSensitive, holderCount) => {
    setSignedInUser();
    const record = buildRecordSnapshot({
      permissions: buildMemberPermissions({ canReadSensitive }),
      recordKey: buildRecordKeyState({ keyVersion: 1, holderCount }),
    });

    renderField(record, 'v1.1.ciphertext');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('encrypts text typed into an empty field, with no prompt', async () => {
    const { record, recordKey } = await createFieldFixture();
    const onChange = renderEditableField(record, null);

    fireEvent.changeText(await screen.findByLabelText('Member number'), '0047 1193');

    expect(decryptField(onChange.mock.lastCall[0], recordKey, LOCATION)).toBe('0047 1193');
    expect(screen.getByLabelText('Member number')).toHaveDisplayValue('0047 1193');
    expect(device.biometrics.authenticateUser).not.toHaveBeenCalled();
  });

  it('reports null when a revealed value is cleared', async () => {
    const { record, ciphertext } = await createFieldFixture();
    const onChange = renderEditableField(record, ciphertext);
    await pressShow();

    fireEvent.changeText(screen.getByDisplayValue(MEMBER_NUMBER), '');

    expect(onChange).toHaveBeenLastCalledWith(null);
  });

  it('asks again for a value of an earlier key version', async () => {
    const { record } = await createFieldFixture(2);
    const lostKey = generateRecordKey({ recordId: record.id, keyVersion: 1 });

    renderEditableField(record, encryptField(MEMBER_NUMBER, lostKey, LOCATION));

    expect(await screen.findByText(/The earlier entry is unavailable/)).toBeOnTheScreen();
  });
});
