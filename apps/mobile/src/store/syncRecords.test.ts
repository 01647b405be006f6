import {
  buildList,
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { waitForPendingWrites } from '@/services/encryptedStorage/encryptedStorage';
import { getRecordFilesDirectory } from '@/services/fileCache/cachePaths';
import { buildErrorResponse } from '../../test/fakes/FakeApi';
import { setServerRecords } from '../../test/recordFixtures';
import { restartApp } from '../../test/restartApp';
import { setSignedInUser } from '../../test/sessionFixtures';
import { setUpDevice } from '../../test/setUpDevice';
import { useStorageErrorStore } from './createStores';
import { enqueueEdit } from './enqueueEdit';
import { clearRecordCache } from './recordCache';
import { getRecord, getRecords } from './recordSelectors';
import { enqueueRecordView } from './recordViews';
import { syncRecords } from './syncRecords';
import { getQueuedEdits } from './useEditQueueStore';
import { useUpgradePromptStore } from './useUpgradePromptStore';

const device = setUpDevice();

const SNAPSHOT = buildRecordSnapshot({
  lists: { medications: buildList({ name: 'Lamotrigine', dose: '100 mg' }) },
});
const RECORD_ID = SNAPSHOT.id;
const ITEM_ID = SNAPSHOT.lists.medications.items[0].id;
const DOSE_EDIT = {
  type: 'updateItem',
  scope: 'medications',
  itemId: ITEM_ID,
  baseFields: { dose: '100 mg' },
  fields: { dose: '125 mg' },
};
const EDIT_ROUTE = `PATCH /records/${RECORD_ID}/medications/${ITEM_ID}`;
const RECORD_ROUTE = `GET /records/${RECORD_ID}`;
const PHOTO_PATH = `${getRecordFilesDirectory(RECORD_ID)}/photo`;

function getDose() {
  return getRecord(RECORD_ID).lists.medications.items[0].fields.dose;
}

async function syncAsMember(permissions) {
  setServerRecords(device.api, { ...SNAPSHOT, permissions: buildMemberPermissions(permissions) });
  await syncRecords();
}

async function submitDoseEdit(response) {
  if (response) {
    device.api.setResponse(EDIT_ROUTE, response);
  }
  await enqueueEdit(RECORD_ID, DOSE_EDIT);
  await syncRecords();
}

beforeEach(async () => {
  await device.credentialStore.setCredential('sessionToken', 'test-token');
  setSignedInUser();
  setServerRecords(device.api, SNAPSHOT);
  await syncRecords();
});

describe('the record cache', () => {
  it('shows the record and its queued edit after a restart with no network', async () => {
    device.connectivity.setOnline(false);
    await submitDoseEdit();

    await restartApp(device);

    expect(getDose()).toBe('125 mg');
  });

  it('writes no readable record content to disk', async () => {
    await submitDoseEdit();

    const storedText = [...device.fileCache.files.values()].map((text) => text + atob(text)).join();

    expect(storedText).not.toMatch(/Lamotrigine|125 mg/);
  });

  it('keeps the same record object after a 304', async () => {
    const record = getRecord(RECORD_ID);
    device.api.setResponse(RECORD_ROUTE, { status: 304 });

    await syncRecords();

    expect(device.api.getRequests(RECORD_ROUTE).at(-1).headers['If-None-Match']).toBe('"1"');
    expect(getRecord(RECORD_ID)).toBe(record);
  });

  it.each([
    ['a captive portal', { data: '<html>Hospital Wi-Fi</html>' }],
    ['a proxy’s 404', { status: 404, data: '<html>Not found</html>' }],
  ])('keeps the record after a response from %s', async (_title, response) => {
    device.api.setResponse(RECORD_ROUTE, response);

    await syncRecords();

    expect(getDose()).toBe('100 mg');
  });

  it('opens the other records when one file is damaged', async () => {
    const otherSnapshot = buildRecordSnapshot();
    setServerRecords(device.api, SNAPSHOT, otherSnapshot);
    await syncRecords();
    device.fileCache.files.set(`state/records/${RECORD_ID}`, 'damaged');

    await restartApp(device);

    expect(getRecords()).toEqual([otherSnapshot]);
  });

  it('opens the record when a power loss emptied the index file', async () => {
    device.fileCache.files.set('state/recordIndex', '');

    await restartApp(device);

    expect(getDose()).toBe('100 mg');
  });

  it('repeats the writes that failed on a full disk at the next sync', async () => {
    const writeText = jest
      .spyOn(device.fileCache, 'writeText')
      .mockRejectedValue(new Error('ENOSPC'));
    device.connectivity.setOnline(false);
    await submitDoseEdit();
    writeText.mockRestore();
    device.api.responses.clear();

    await syncRecords();
    await waitForPendingWrites();

    expect(useStorageErrorStore.getState().failedNames).toEqual([]);
  });
});

describe('the edit queue', () => {
  it('repeats the Idempotency-Key after a lost response and a restart', async () => {
    await submitDoseEdit();
    const [firstRequest] = device.api.getRequests(EDIT_ROUTE);
    await restartApp(device);
    device.api.requests = [];

    await syncRecords();

    const [repeatedRequest] = device.api.getRequests(EDIT_ROUTE);
    expect(repeatedRequest.headers['Idempotency-Key']).toBe(
      firstRequest.headers['Idempotency-Key']
    );
  });

  it('keeps showing an acknowledged edit while the snapshot is older', async () => {
    await submitDoseEdit({ data: { revision: 2 } });

    expect(getDose()).toBe('125 mg');
  });

  it('drops an acknowledged edit once the snapshot has its revision', async () => {
    setServerRecords(device.api, { ...SNAPSHOT, revision: 2 });

    await submitDoseEdit({ data: { revision: 2 } });

    expect(getQueuedEdits()).toEqual([]);
  });

  it('shows an acknowledged edit after a restart when its snapshot did not fit on disk', async () => {
    device.fileCache.writeText = async (path, text) => {
      if (path.startsWith('state/records/')) {
        throw new Error('ENOSPC');
      }
      device.fileCache.files.set(path, text);
    };
    setServerRecords(device.api, { ...SNAPSHOT, revision: 2 });
    await submitDoseEdit({ data: { revision: 2 } });

    await restartApp(device);

    expect(getDose()).toBe('125 mg');
  });

  it('does not take the page of a captive portal for an acknowledgement', async () => {
    await submitDoseEdit({ data: '<html>Hospital Wi-Fi</html>' });

    expect(getQueuedEdits()[0].status.state).toBe('sending');
  });

  it('rolls the edit back after a 403', async () => {
    await submitDoseEdit(buildErrorResponse(403, 'access_denied'));

    expect(getDose()).toBe('100 mg');
  });

  it('opens the upgrade prompt after a 402', async () => {
    await submitDoseEdit(buildErrorResponse(402, 'plan_lapsed', { isOwner: true }));

    expect(useUpgradePromptStore.getState().error.code).toBe('plan_lapsed');
  });

  it('pauses after a 401', async () => {
    await submitDoseEdit(buildErrorResponse(401, 'session_invalid'));

    await syncRecords();

    expect(device.api.getRequests(EDIT_ROUTE)).toHaveLength(1);
    expect(getDose()).toBe('125 mg');
  });

  it('continues after a 401 once the same user signs in', async () => {
    await submitDoseEdit(buildErrorResponse(401, 'session_invalid'));
    device.api.setResponse(EDIT_ROUTE, { data: { revision: 2 } });

    setSignedInUser();
    await syncRecords();

    expect(getQueuedEdits()[0].status.state).toBe('acknowledged');
  });

  it('sends no further edit when the user signs out during a replay', async () => {
    device.connectivity.setOnline(false);
    await submitDoseEdit();
    await submitDoseEdit(() => clearRecordCache().then(() => ({ data: { revision: 2 } })));

    device.connectivity.setOnline(true);
    await syncRecords();

    expect(device.api.getRequests(EDIT_ROUTE)).toHaveLength(1);
    expect(getQueuedEdits()).toEqual([]);
  });
});

describe('loss of access', () => {
  it('removes every file of a revoked record', async () => {
    device.fileCache.files.set(PHOTO_PATH, 'photo');
    setServerRecords(device.api);
    device.api.setResponse(RECORD_ROUTE, buildErrorResponse(404, 'record_not_found'));

    await syncRecords();

    expect(getRecords()).toEqual([]);
    expect([...device.fileCache.files.keys()].join()).not.toContain(RECORD_ID);
  });

  it('removes exported files when a record is revoked', async () => {
    device.fileCache.files.set('files/exports/Emergency sheet.pdf', 'sheet');
    device.api.setResponse(RECORD_ROUTE, buildErrorResponse(404, 'record_not_found'));

    await syncRecords();

    expect(await device.fileCache.listDirectory('files/exports')).toEqual([]);
  });

  it('removes a revoked record that a damaged index does not list', async () => {
    device.fileCache.files.set('state/recordIndex', '');
    await restartApp(device);
    setServerRecords(device.api);
    device.api.setResponse(RECORD_ROUTE, buildErrorResponse(404, 'record_not_found'));

    await syncRecords();

    expect(getRecords()).toEqual([]);
  });

  it('removes cached documents when a release is ended', async () => {
    await syncAsMember({ role: 'successor', isReleased: true, grants: ['identity:read'] });
    device.fileCache.files.set(PHOTO_PATH, 'photo');

    await syncAsMember({ role: 'successor' });

    expect(device.fileCache.files.has(PHOTO_PATH)).toBe(false);
  });

  it('removes a record whose membership ended while the phone was offline', async () => {
    await syncAsMember({ grants: ['medications:read'], endsAt: '2027-03-02T00:00:00.000Z' });
    device.clock.now = () => new Date('2027-03-02T00:00:00Z');

    await restartApp(device);

    expect(getRecords()).toEqual([]);
  });

  it('drops a snapshot that arrives after sign-out', async () => {
    device.api.setResponse(RECORD_ROUTE, () => clearRecordCache().then(() => ({ data: SNAPSHOT })));

    await syncRecords();

    expect(getRecords()).toEqual([]);
  });
});

it('reports two offline views within five minutes as one, after a restart', async () => {
  enqueueRecordView(RECORD_ID);
  enqueueRecordView(RECORD_ID);
  await restartApp(device);
  device.api.requests = [];
  device.api.setResponse('POST /record-views', { status: 204 });

  await syncRecords();
  await syncRecords();

  expect(device.api.getRequests('POST /record-views')).toMatchObject([
    { body: { views: [{ recordId: RECORD_ID, viewedAt: '2027-03-01T12:00:00.000Z' }] } },
  ]);
});
