import { buildList, buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { enqueueEdit } from '@/store/enqueueEdit';
import { syncRecords } from '@/store/syncRecords';
import { useSessionStore } from '@/store/useSessionStore';
import { buildErrorResponse } from '../../../../test/fakes/FakeApi';
import { listQueuedEdits, setServerRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { PrivacyCover } from '../components/PrivacyCover';
import { SyncBanner } from '../components/SyncBanner';
import { SyncRuntime } from '../components/SyncRuntime';
import { SyncStatusPill } from '../components/SyncStatusPill';
import { SyncStatusScreen } from './SyncStatusScreen';

const device = setUpDevice();

const MEDICATION = { name: 'Lamotrigine', kind: 'scheduled', dose: '100 mg' };
const SNAPSHOT = buildRecordSnapshot({ lists: { medications: buildList(MEDICATION) } });
const ITEM = { scope: 'medications', itemId: SNAPSHOT.lists.medications.items[0].id };
const LIST_URL = `/records/${SNAPSHOT.id}/medications`;
const UPDATE_ROUTE = `PATCH ${LIST_URL}/${ITEM.itemId}`;
const DELETE_ROUTE = `DELETE ${LIST_URL}/${ITEM.itemId}`;
const DOSE_EDIT = {
  type: 'updateItem',
  ...ITEM,
  baseFields: { dose: '100 mg' },
  fields: { dose: '125 mg', route: 'By mouth' },
};
const AUTHOR = { authorName: 'Sofia Alvarez', changedAt: '2027-03-01T11:00:00.000Z' };
const DOSE_CONFLICT = {
  currentFields: { ...MEDICATION, dose: '150 mg' },
  conflicts: [{ fieldKey: 'dose', currentValue: '150 mg', editedValue: '125 mg', ...AUTHOR }],
  deletion: null,
  editedByName: 'Maria Alvarez',
};
const ACKNOWLEDGEMENT = { data: { revision: 1 } };

async function submitEdit(edit, route, response) {
  device.api.setResponse(route, response);
  await enqueueEdit(SNAPSHOT.id, edit);
  await syncRecords();
  device.api.setResponse(route, ACKNOWLEDGEMENT);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(syncRecords);
}

function getLastBody(route) {
  return device.api.getRequests(route).at(-1).body;
}

beforeEach(async () => {
  setSignedInUser();
  setServerRecords(device.api, SNAPSHOT);
  await syncRecords();
});

describe('a dose that two people changed', () => {
  beforeEach(async () => {
    await submitEdit(
      DOSE_EDIT,
      UPDATE_ROUTE,
      buildErrorResponse(409, 'edit_conflict', DOSE_CONFLICT)
    );
    renderScreen(<SyncStatusScreen />);
  });

  it('shows both values with their authors', () => {
    expect(screen.getByRole('radio', { name: /150 mg/ })).toHaveTextContent(/Sofia Alvarez/);
    expect(screen.getByRole('radio', { name: /125 mg/ })).toHaveTextContent(/Maria Alvarez/);
  });

  it('cannot be saved before a value is chosen', () => {
    expect(screen.getByRole('button', { name: /Save my choice/ })).toBeDisabled();
  });

  it('sends the chosen value against the stored one', async () => {
    fireEvent.press(screen.getByRole('radio', { name: /125 mg/ }));
    await pressButton(/Save my choice/);

    expect(getLastBody(UPDATE_ROUTE)).toEqual({
      baseFields: { dose: '150 mg', route: null },
      fields: { dose: '125 mg', route: 'By mouth' },
    });
  });

  it('sends only the other changes when the stored value is chosen', async () => {
    fireEvent.press(screen.getByRole('radio', { name: /150 mg/ }));
    await pressButton(/Save my choice/);

    expect(getLastBody(UPDATE_ROUTE).fields).toEqual({ route: 'By mouth' });
  });
});

describe('a conflict with a deletion', () => {
  it('restores the deleted item with the edit', async () => {
    const conflict = {
      ...DOSE_CONFLICT,
      currentFields: MEDICATION,
      conflicts: [],
      deletion: AUTHOR,
    };
    await submitEdit(DOSE_EDIT, UPDATE_ROUTE, buildErrorResponse(409, 'edit_conflict', conflict));
    renderScreen(<SyncStatusScreen />);

    await pressButton(/Restore with my change/);

    expect(getLastBody(`POST ${LIST_URL}`)).toEqual({
      id: ITEM.itemId,
      fields: { ...MEDICATION, dose: '125 mg', route: 'By mouth' },
    });
  });

  it('deletes a changed item once the change has been seen', async () => {
    const edit = { type: 'deleteItem', ...ITEM, baseFields: MEDICATION };
    await submitEdit(edit, DELETE_ROUTE, buildErrorResponse(409, 'edit_conflict', DOSE_CONFLICT));
    renderScreen(<SyncStatusScreen />);

    await pressButton(/Delete anyway/);

    expect(getLastBody(DELETE_ROUTE).baseFields.dose).toBe('150 mg');
  });
});

describe('a refused edit', () => {
  beforeEach(async () => {
    await submitEdit(DOSE_EDIT, UPDATE_ROUTE, buildErrorResponse(403, 'access_denied'));
    renderScreen(<SyncStatusScreen />);
  });

  it('shows the reason and the typed text, selectable', () => {
    expect(screen.getByText(/You do not have permission/)).toBeOnTheScreen();
    expect(screen.getByText('125 mg')).toHaveProp('selectable', true);
  });

  it('is sent again on request', async () => {
    await pressButton(/Try again/);

    expect(screen.getByText('All changes are synced')).toBeOnTheScreen();
  });

  it('is discarded after a confirmation', async () => {
    await pressButton('Discard: Lamotrigine');
    await pressButton('Discard change');

    expect(listQueuedEdits()).toEqual([]);
  });
});

describe('an offline edit', () => {
  beforeEach(async () => {
    device.connectivity.setOnline(false);
    await submitEdit(DOSE_EDIT, UPDATE_ROUTE, ACKNOWLEDGEMENT);
  });

  it('is listed as waiting', () => {
    renderScreen(<SyncStatusScreen />);

    expect(screen.getByRole('heading', { name: 'Waiting to sync' })).toBeOnTheScreen();
    expect(screen.getByText('125 mg')).toBeOnTheScreen();
  });

  it.each([
    ['item', ITEM.itemId],
    ['list', ITEM.scope],
  ])('marks its %s as pending', (_title, itemKey) => {
    renderScreen(<SyncStatusPill recordId={SNAPSHOT.id} itemKey={itemKey} />);

    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });

  it('is sent on reconnection', async () => {
    renderScreen(<SyncRuntime />);

    await act(async () => device.connectivity.setOnline(true));

    await waitFor(() => expect(listQueuedEdits()).toEqual([]));
  });
});

it('retries a failed edit by itself', async () => {
  renderScreen(<SyncRuntime />);
  jest.useFakeTimers();
  await act(() => submitEdit(DOSE_EDIT, UPDATE_ROUTE, buildErrorResponse(500, 'internal_error')));

  await act(() => jest.advanceTimersByTimeAsync(10_000));
  jest.useRealTimers();

  expect(listQueuedEdits()).toEqual([]);
});

it('leads from the expired-session banner to sign-in', async () => {
  useSessionStore.setState({ status: 'expired' });
  const { navigation } = renderScreen(<SyncBanner />);

  await pressButton('Sign in again to keep syncing');

  expect(navigation.navigate).toHaveBeenCalledWith('SignIn');
});

it('warns when an edit cannot be written to disk', async () => {
  jest.spyOn(device.fileCache, 'writeText').mockRejectedValue(new Error('ENOSPC'));
  await submitEdit(DOSE_EDIT, UPDATE_ROUTE, ACKNOWLEDGEMENT);

  renderScreen(<SyncBanner />);

  expect(screen.getByText(/This phone could not save/)).toBeOnTheScreen();
});

it('covers the app when it becomes inactive', () => {
  renderScreen(<PrivacyCover />);
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;

  act(() => handleStateChange('inactive'));

  expect(screen.getByLabelText('Kinrelay is hidden')).toBeOnTheScreen();
});
