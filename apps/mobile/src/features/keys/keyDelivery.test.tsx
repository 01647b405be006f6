import { unwrapRecordKey } from '@kinrelay/shared/keys/recordKey';
import { generateUserKeyPair } from '@kinrelay/shared/keys/userKeyPair';
import { buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildRecordKeyState } from '@kinrelay/shared/test/keyBuilders';
import { buildMember, buildMemberSnapshot } from '@kinrelay/shared/test/memberBuilders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getRecord } from '@/store/recordSelectors';
import { syncRecords } from '@/store/syncRecords';
import { buildErrorResponse } from '../../../test/fakes/FakeApi';
import { addRecordKey, setSignedInUserWithKeyPair } from '../../../test/keyFixtures';
import { setCachedRecords, setServerRecords } from '../../../test/recordFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { setUpDevice } from '../../../test/setUpDevice';
import { KeyRuntime } from './components/KeyRuntime';
import { RecordKeyNotice } from './components/RecordKeyNotice';
import { loadRecordKey } from './loadRecordKey';
import { syncRecordKeys } from './syncRecordKeys';

const device = setUpDevice();

async function createPendingDeliveryFixture({ needsConfirmation }) {
  const ownerKeyPair = await setSignedInUserWithKeyPair();
  const { publicKey, privateKey } = await generateUserKeyPair();
  const pendingRecipients = [
    { userId: 'user-2', displayName: 'Sofia', publicKey, needsConfirmation },
  ];
  const { record, recordKey } = await addRecordKey(
    buildRecordSnapshot({ recordKey: buildRecordKeyState({ pendingRecipients }) }),
    ownerKeyPair.publicKey
  );
  setCachedRecords(record);
  const route = `PUT /records/${record.id}/key/copies/user-2`;
  return { record, recordKey, route, recipientPrivateKey: privateKey };
}

async function waitForRequestBody(route) {
  await waitFor(() => expect(device.api.getRequests(route)).toHaveLength(1));
  return device.api.getRequests(route)[0].body;
}

describe('automatic steps', () => {
  it('creates the key of a new record for the owner', async () => {
    const { publicKey } = await setSignedInUserWithKeyPair();
    const record = buildRecordSnapshot();
    setCachedRecords(record);

    renderScreen(<KeyRuntime />);

    expect(await waitForRequestBody(`POST /records/${record.id}/key`)).toMatchObject({
      keyVersion: 1,
      publicKey,
    });
  });

  it('adopts the key of a phone that created it first', async () => {
    const { publicKey } = await setSignedInUserWithKeyPair();
    const staleRecord = buildRecordSnapshot();
    const { record, recordKey } = await addRecordKey({ ...staleRecord, revision: 2 }, publicKey);
    setCachedRecords(staleRecord);
    setServerRecords(device.api, record);
    device.api.setResponse(
      `POST /records/${record.id}/key`,
      buildErrorResponse(409, 'record_key_exists')
    );

    await syncRecordKeys();

    expect(await loadRecordKey(getRecord(record.id))).toEqual(recordKey);
  });

  it('wraps the key for a member who has accepted', async () => {
    const { recordKey, route, recipientPrivateKey } = await createPendingDeliveryFixture({
      needsConfirmation: false,
    });

    renderScreen(<KeyRuntime />);

    const { wrappedKey } = await waitForRequestBody(route);
    expect(await unwrapRecordKey({ ...recordKey, wrappedKey }, recipientPrivateKey)).toEqual(
      recordKey
    );
  });

  it('retries a failed delivery after the next sync', async () => {
    const { record, route } = await createPendingDeliveryFixture({ needsConfirmation: false });
    renderScreen(<KeyRuntime />);
    await waitForRequestBody(route);
    setServerRecords(device.api, record);
    device.api.setResponse(`GET /records/${record.id}`, { status: 304 });

    await act(syncRecords);

    await waitFor(() => expect(device.api.getRequests(route)).toHaveLength(2));
  });

  it('does not wrap the key for a replaced key pair', async () => {
    await createPendingDeliveryFixture({ needsConfirmation: true });

    await syncRecordKeys();

    expect(device.api.requests).toEqual([]);
  });
});

describe('RecordKeyNotice', () => {
  it('delivers the key to a replaced key pair after a confirmation', async () => {
    const { record, route } = await createPendingDeliveryFixture({ needsConfirmation: true });
    device.api.setResponse(route);
    renderScreen(<RecordKeyNotice record={record} />);

    fireEvent.press(screen.getByRole('button', { name: 'Review' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Yes, share the key' }));

    expect(await waitForRequestBody(route)).toMatchObject({ isConfirmed: true });
  });

  it('starts the next key version when no holder remains', async () => {
    await setSignedInUserWithKeyPair();
    const record = buildRecordSnapshot({ recordKey: buildRecordKeyState({ keyVersion: 1 }) });
    const route = `POST /records/${record.id}/key`;
    device.api.setResponse(route);
    renderScreen(<RecordKeyNotice record={record} />);

    fireEvent.press(screen.getByRole('button', { name: 'Start a new key' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Start over with a new key' }));

    expect(await waitForRequestBody(route)).toMatchObject({ keyVersion: 2 });
  });

  it('tells a successor with no copy which step remains', async () => {
    await setSignedInUserWithKeyPair();
    const record = buildMemberSnapshot(buildMember({ role: 'successor' }));

    renderScreen(<RecordKeyNotice record={record} />);

    expect(screen.getByText('One step is left for Maria Alvarez')).toBeOnTheScreen();
  });

  it('points a released successor with no copy to the vault', async () => {
    await setSignedInUserWithKeyPair();
    const record = buildMemberSnapshot(buildMember({ role: 'successor' }));
    record.permissions.isReleased = true;

    renderScreen(<RecordKeyNotice record={record} />);

    expect(screen.getByText(/Cards and letters in the vault/)).toBeOnTheScreen();
  });

  it.each([
    ['a viewer', { role: 'viewer' }],
    ['a successor whose copy is withheld', { role: 'successor', hasRecordKey: true }],
  ])('shows nothing to %s', async (_description, overrides) => {
    await setSignedInUserWithKeyPair();

    renderScreen(<RecordKeyNotice record={buildMemberSnapshot(buildMember(overrides))} />);

    expect(screen.queryByText(/key/)).toBeNull();
  });
});
