import {
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildDocument } from '@kinrelay/shared/test/documentBuilders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadStoreFromDisk } from '../../../../test/formActions';
import { listQueuedEdits, setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { listKeptDocuments } from '../store/documentCache';
import { useDocumentDraftStore } from '../store/useDocumentDraftStore';
import { DocumentDetailsScreen } from './DocumentDetailsScreen';

const DOCUMENT = buildDocument({ sectionKey: 'diet' });
const RECORD = buildRecordSnapshot({ documents: [DOCUMENT] });

setUpDevice();

function renderDetails(overrides) {
  setSignedInUser();
  setCachedRecords({ ...RECORD, ...overrides });
  const params = { recordId: RECORD.id, documentId: DOCUMENT.id };
  return renderScreen(<DocumentDetailsScreen route={{ params }} />);
}

it('queues a rename with the title that it started from', () => {
  renderDetails();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Swallow study');

  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  const [{ fields, baseFields }] = listQueuedEdits();
  expect(fields).toEqual({ title: 'Swallow study' });
  expect(baseFields.title).toBe('Neurology report');
});

it('keeps a typed name after the app is killed', async () => {
  renderDetails();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Swallow study');
  screen.unmount();

  await reloadStoreFromDisk(useDocumentDraftStore);
  renderDetails();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Swallow study');
});

it('queues a move to another part of the record', async () => {
  renderDetails();
  fireEvent.press(screen.getByRole('button', { name: 'Linked to, Diet and nutrition' }));
  fireEvent.press(await screen.findByRole('radio', { name: /^Safety/ }));

  fireEvent.press(await screen.findByRole('button', { name: 'Save changes' }));

  expect(listQueuedEdits()[0].fields).toEqual({ sectionKey: 'safety' });
});

it('does not save a blank name', () => {
  renderDetails();
  fireEvent.changeText(screen.getByLabelText('Name'), ' ');

  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  expect(screen.getByText('Enter a name.')).toBeVisible();
  expect(listQueuedEdits()).toEqual([]);
});

it('queues a deletion after confirmation', async () => {
  renderDetails();
  fireEvent.press(screen.getByRole('button', { name: 'Delete document' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() =>
    expect(listQueuedEdits()).toEqual([{ type: 'deleteDocument', documentId: DOCUMENT.id }])
  );
});

it('marks the document to be kept on the phone', () => {
  renderDetails();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Keep on this phone' }));

  expect(listKeptDocuments(RECORD)).toEqual([DOCUMENT]);
});

it('shows a viewer text in place of controls', () => {
  renderDetails({ permissions: buildMemberPermissions({ grants: ['diet:read'] }) });

  expect(screen.getByText('Diet and nutrition')).toBeVisible();
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Delete document' })).toBeNull();
});
