import { encryptField } from '@kinrelay/shared/keys/fieldEncryption';
import { buildId, buildList, buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { screen } from '@testing-library/react-native';
import { enqueueEdit } from '@/store/enqueueEdit';
import { syncRecords } from '@/store/syncRecords';
import { pressButton } from '../../../test/authFixtures';
import { buildErrorResponse } from '../../../test/fakes/FakeApi';
import { addRecordKey, setSignedInUserWithKeyPair } from '../../../test/keyFixtures';
import { setServerRecords } from '../../../test/recordFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { setUpDevice } from '../../../test/setUpDevice';
import { ItemHistoryScreen } from './screens/ItemHistoryScreen';
import { SyncStatusScreen } from './screens/SyncStatusScreen';

const SNAPSHOT = buildRecordSnapshot({ lists: { coverage: buildList({ kind: 'medicaid' }) } });
const ITEM = { scope: 'coverage', itemId: SNAPSHOT.lists.coverage.items[0].id };
const AUTHOR = { authorName: 'Sofia Alvarez', changedAt: '2027-03-01T11:00:00.000Z' };

const device = setUpDevice();

/** Returns the record key. */
async function syncRecordWithKey() {
  const { publicKey } = await setSignedInUserWithKeyPair();
  const { record, recordKey } = await addRecordKey(SNAPSHOT, publicKey);
  setServerRecords(device.api, record);
  await syncRecords();
  return recordKey;
}

async function renderMemberNumberConflict() {
  const recordKey = await syncRecordWithKey();
  const location = { scope: 'coverage', rowId: ITEM.itemId, fieldKey: 'memberIdEnc' };
  const currentValue = encryptField('MCD-1111', recordKey, location);
  const editedValue = encryptField('MCD-2222', recordKey, location);
  device.api.setResponse(
    `PATCH /records/${SNAPSHOT.id}/coverage/${ITEM.itemId}`,
    buildErrorResponse(409, 'edit_conflict', {
      currentFields: { kind: 'medicaid', memberIdEnc: currentValue },
      conflicts: [{ fieldKey: 'memberIdEnc', currentValue, editedValue, ...AUTHOR }],
      deletion: null,
      editedByName: 'Maria Alvarez',
    })
  );
  await enqueueEdit(SNAPSHOT.id, {
    type: 'updateItem',
    ...ITEM,
    baseFields: { memberIdEnc: null },
    fields: { memberIdEnc: editedValue },
  });
  await syncRecords();
  renderScreen(<SyncStatusScreen />);
}

async function renderNumberHistory({ scope, itemId, fieldKey }) {
  const recordKey = await syncRecordWithKey();
  const location = { scope, rowId: itemId, fieldKey };
  const version = {
    id: buildId(),
    itemId,
    itemTitle: 'Title',
    action: 'updated',
    ...AUTHOR,
    baseFields: { [fieldKey]: encryptField('OLD-1111', recordKey, location) },
    fields: { [fieldKey]: encryptField('NEW-2222', recordKey, location) },
  };
  device.api.setResponse(`GET /records/${SNAPSHOT.id}/history`, {
    data: { versions: [version], nextCursor: null },
  });
  renderScreen(<ItemHistoryScreen route={{ params: { recordId: SNAPSHOT.id, scope } }} />);
}

it('masks both values of a conflict', async () => {
  await renderMemberNumberConflict();

  expect(await screen.findAllByRole('button', { name: /^Show / })).toHaveLength(2);
  expect(screen.queryByText(/MCD-/)).toBeNull();
});

it.each([
  ['Show The saved one', 'MCD-1111'],
  ['Show Yours', 'MCD-2222'],
])('in a conflict, "%s" reveals %s', async (buttonName, expectedText) => {
  await renderMemberNumberConflict();

  await pressButton(buttonName);

  expect(await screen.findByText(/MCD-/)).toHaveTextContent(expectedText);
});

it.each([
  { ...ITEM, fieldKey: 'memberIdEnc' },
  { scope: 'guardianship', itemId: null, fieldKey: 'caseNumber' },
])('reveals the replaced $fieldKey in the history of $scope', async (field) => {
  await renderNumberHistory(field);

  await pressButton('Show Before');

  expect(await screen.findByText('OLD-1111')).toBeOnTheScreen();
});
