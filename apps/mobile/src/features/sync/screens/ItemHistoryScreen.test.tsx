import {
  buildId,
  buildList,
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { syncRecords } from '@/store/syncRecords';
import { listQueuedEdits, setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { ItemHistoryScreen } from './ItemHistoryScreen';

const device = setUpDevice();

const SNAPSHOT = buildRecordSnapshot({
  lists: { medications: buildList({ name: 'Lamotrigine', kind: 'scheduled', dose: '175 mg' }) },
});
const VIEWER_SNAPSHOT = {
  ...SNAPSHOT,
  permissions: buildMemberPermissions({ grants: ['medications:read'] }),
};
const DOSE_CHANGE = {
  id: buildId(),
  itemId: SNAPSHOT.lists.medications.items[0].id,
  itemTitle: 'Lamotrigine',
  action: 'updated',
  authorName: 'Sofia Alvarez',
  changedAt: '2027-02-20T12:00:00.000Z',
  baseFields: { dose: '100 mg' },
  fields: { dose: '150 mg' },
};
const DELETION = {
  ...DOSE_CHANGE,
  itemId: buildId(),
  itemTitle: 'Clobazam',
  action: 'deleted',
  baseFields: { name: 'Clobazam', kind: 'scheduled' },
  fields: { name: null, kind: null },
};

function renderHistory(versions, snapshot = SNAPSHOT) {
  setSignedInUser();
  setCachedRecords(snapshot);
  if (versions) {
    device.api.setResponse(`GET /records/${snapshot.id}/history`, {
      data: { versions, nextCursor: null },
    });
  }
  renderScreen(
    <ItemHistoryScreen route={{ params: { recordId: snapshot.id, scope: 'medications' } }} />
  );
}

async function restoreVersion(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  fireEvent.press(await screen.findByLabelText('Restore'));
  await act(syncRecords);
}

it('shows who changed a dose, when, and both values', async () => {
  renderHistory([DOSE_CHANGE]);

  expect(
    await screen.findByText(/Changed by Sofia Alvarez on February 2\d, 2027/)
  ).toBeOnTheScreen();
  expect(screen.getByText('150 mg')).toBeOnTheScreen();
  expect(screen.getByText('Before: 100 mg')).toBeOnTheScreen();
});

it('restores an earlier dose over the current one', async () => {
  renderHistory([DOSE_CHANGE]);

  await restoreVersion(/Undo this change/);

  expect(listQueuedEdits()).toMatchObject([
    { type: 'updateItem', baseFields: { dose: '175 mg' }, fields: { dose: '100 mg' } },
  ]);
});

it('restores a deleted item under its id', async () => {
  renderHistory([DELETION]);

  await restoreVersion(/Restore: Clobazam/);

  expect(listQueuedEdits()).toMatchObject([
    { type: 'createItem', itemId: DELETION.itemId, fields: { name: 'Clobazam' } },
  ]);
});

it('offers a viewer no restore', async () => {
  renderHistory([DOSE_CHANGE], VIEWER_SNAPSHOT);

  await screen.findByText('150 mg');

  expect(screen.queryByRole('button', { name: /Undo this change/ })).toBeNull();
});

it.each([
  ['a viewer', 1, VIEWER_SNAPSHOT],
  ['the owner', 0, SNAPSHOT],
])('for %s, sends %i view reports', async (_title, expectedCount, snapshot) => {
  renderHistory([], snapshot);

  await screen.findByText('No changes yet');

  expect(device.api.getRequests('POST /record-views')).toHaveLength(expectedCount);
});

it('offers a retry when the server cannot be reached', async () => {
  renderHistory(null);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
