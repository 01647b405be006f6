import {
  buildMemberPermissions,
  buildPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildDocument } from '@kinrelay/shared/test/documentBuilders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiClient } from '@/services/api/apiClient';
import { resetUserStores } from '@/store/createStores';
import { removeCachedRecord } from '@/store/recordCache';
import { useConnectivityStore } from '@/store/useConnectivityStore';
import { getQueuedUploads } from '@/store/useUploadQueueStore';
import { buildErrorResponse } from '../../../../test/fakes/FakeApi';
import {
  listQueuedEdits,
  setCachedRecords,
  setServerRecords,
} from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { enqueueUploadFixture } from '../../../../test/uploadFixtures';
import { DocumentRuntime } from '../components/DocumentRuntime';
import { VaultScreen } from './VaultScreen';

const UPLOAD_ROUTE = 'POST /documents';
const ACCEPTED_RESPONSE = { status: 201, data: { revision: 2 } };

const device = setUpDevice();

function renderVault(overrides) {
  const record = buildRecordSnapshot(overrides);
  setSignedInUser();
  setCachedRecords(record);
  const { navigation } = renderScreen(
    <>
      <DocumentRuntime />
      <VaultScreen route={{ params: { recordId: record.id } }} />
    </>
  );
  return { record, navigation };
}

function listUserFiles() {
  return [...device.fileCache.files.keys()].filter((path) => path.startsWith('files/'));
}

/** Starts an upload that reports 40% and then stays open. Returns its abort signal. */
async function startStalledUpload(recordId) {
  let uploadSignal;
  apiClient.defaults.adapter = ({ signal, onUploadProgress }) => {
    uploadSignal = signal;
    onUploadProgress({ progress: 0.4 });
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  };
  await enqueueUploadFixture(recordId);
  await screen.findByText('Uploading, 40%');
  return uploadSignal;
}

describe('the list', () => {
  it('groups documents by category', () => {
    renderVault({ documents: [buildDocument(), buildDocument({ category: 'id' })] });

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(headings).toEqual(['Vault', 'IDs', 'Medical']);
  });

  it('renders only the first rows of 2,000 documents', () => {
    renderVault({ documents: Array.from({ length: 2000 }, () => buildDocument()) });

    expect(screen.getAllByText('Neurology report').length).toBeLessThan(50);
  });

  it('opens a clean document', () => {
    const document = buildDocument();
    const { record, navigation } = renderVault({ documents: [document] });

    fireEvent.press(screen.getByRole('button', { name: 'Neurology report, PDF, 2 KB' }));

    expect(navigation.navigate).toHaveBeenCalledWith('DocumentPreview', {
      recordId: record.id,
      documentId: document.id,
    });
  });

  it('does not open a pending document', () => {
    renderVault({ documents: [buildDocument({ scanState: 'pending' })] });

    expect(screen.getByText('Checking for viruses')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Neurology report/ })).toBeNull();
  });

  it.each([
    ['2027-02-28', 'Expired February 28, 2027'],
    ['2027-03-01', 'Expires March 1, 2027'],
  ])('shows the expiry %s as "%s" on March 1', (expiresOn, expectedText) => {
    renderVault({ documents: [buildDocument({ expiresOn })] });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('tells how to unlock a password-protected file', () => {
    renderVault({
      documents: [buildDocument({ scanState: 'rejected', rejectionReason: 'file_encrypted' })],
    });

    expect(screen.getByText(/can’t be checked.*unlocked copy/)).toBeVisible();
  });

  it('dismisses a rejected document', async () => {
    const document = buildDocument({ scanState: 'rejected', rejectionReason: 'file_infected' });
    renderVault({ documents: [document] });

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss Neurology report' }));

    await screen.findByText('No documents yet');
    expect(listQueuedEdits()).toEqual([{ type: 'deleteDocument', documentId: document.id }]);
  });

  it.each([
    ['a viewer', buildMemberPermissions({ grants: ['diet:read'] })],
    ['an owner whose plan has lapsed', buildPermissions({ isPlanLapsed: true })],
  ])('offers no upload to %s', (_description, permissions) => {
    renderVault({ permissions });

    expect(screen.queryByRole('button', { name: 'Add documents' })).toBeNull();
  });
});

describe('uploads', () => {
  it('deletes the queued copy once the document is clean', async () => {
    const { record } = renderVault();
    device.api.setResponse(UPLOAD_ROUTE, () => {
      const documents = [buildDocument({ id: getQueuedUploads()[0].id })];
      setServerRecords(device.api, { ...record, revision: 2, documents });
      return ACCEPTED_RESPONSE;
    });

    await enqueueUploadFixture(record.id);

    await screen.findByRole('button', { name: /Neurology report/ });
    await waitFor(() => expect(listUserFiles()).toEqual([]));
  });

  it('sends a waiting upload on reconnection', async () => {
    useConnectivityStore.setState({ isOnline: false });
    const { record } = renderVault();
    device.api.setResponse(UPLOAD_ROUTE, ACCEPTED_RESPONSE);
    await enqueueUploadFixture(record.id);
    await screen.findByText('Waiting for a connection');

    act(() => useConnectivityStore.setState({ isOnline: true }));

    expect(await screen.findByText('Checking for viruses')).toBeVisible();
  });

  it('retries an upload that was cut off with the same id', async () => {
    const { record } = renderVault();
    await enqueueUploadFixture(record.id);
    await screen.findByText('Interrupted, will try again');

    device.api.setResponse(UPLOAD_ROUTE, ACCEPTED_RESPONSE);

    await screen.findByText('Checking for viruses');
    const [firstRequest, secondRequest] = device.api.getRequests(UPLOAD_ROUTE);
    expect(secondRequest.body.getAll('metadata')).toEqual(firstRequest.body.getAll('metadata'));
  });

  it.each([
    ['401', buildErrorResponse(401, 'session_invalid')],
    ['429', buildErrorResponse(429, 'rate_limited')],
    ['503', buildErrorResponse(503, 'service_unavailable')],
    ['a page that is not from the API', { data: '<html>' }],
  ])('keeps an upload queued after %s', async (_description, response) => {
    const { record } = renderVault();
    device.api.setResponse(UPLOAD_ROUTE, response);

    await enqueueUploadFixture(record.id);

    expect(await screen.findByText('Interrupted, will try again')).toBeVisible();
  });

  it('shows the used and remaining space when the quota is exceeded', async () => {
    const { record } = renderVault();
    const details = { usedBytes: 10_736_369_664, remainingBytes: 1_048_576, isOwner: true };
    device.api.setResponse(UPLOAD_ROUTE, buildErrorResponse(402, 'storage_limit_reached', details));

    await enqueueUploadFixture(record.id);

    expect(await screen.findByText(/9\.9 GB used, 1 MB left/)).toBeVisible();
  });

  it('sends a refused upload again on request', async () => {
    const { record } = renderVault();
    device.api.setResponse(UPLOAD_ROUTE, buildErrorResponse(402, 'plan_lapsed'));
    await enqueueUploadFixture(record.id);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    device.api.setResponse(UPLOAD_ROUTE, ACCEPTED_RESPONSE);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Checking for viruses')).toBeVisible();
  });

  it('aborts a cancelled upload and deletes its copy', async () => {
    const { record } = renderVault();
    const signal = await startStalledUpload(record.id);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel upload of IEP' }));

    await screen.findByText('No documents yet');
    expect(signal.aborted).toBe(true);
    expect(listUserFiles()).toEqual([]);
  });

  it('aborts an upload at sign-out', async () => {
    const { record } = renderVault();
    const signal = await startStalledUpload(record.id);

    await act(async () => resetUserStores());

    expect(signal.aborted).toBe(true);
  });

  it('deletes the uploads of a record that is no longer shared', async () => {
    const { record } = renderVault();
    await enqueueUploadFixture(record.id);

    await act(() => removeCachedRecord(record.id));

    await waitFor(() => expect(listUserFiles()).toEqual([]));
  });
});

describe('Keep all on this phone', () => {
  async function renderKeptVault() {
    const { record } = renderVault({ documents: [buildDocument()] });
    fireEvent.press(screen.getByRole('checkbox', { name: 'Keep all on this phone' }));
    await screen.findByText('1 of 1 ready to open with no signal.');
    return record;
  }

  it('downloads a document that is added later', async () => {
    const record = await renderKeptVault();

    act(() => setCachedRecords({ ...record, documents: [...record.documents, buildDocument()] }));

    expect(await screen.findByText('2 of 2 ready to open with no signal.')).toBeVisible();
  });

  it('downloads the other documents when one fails', async () => {
    renderVault({ documents: [buildDocument(), buildDocument()] });
    device.fileCache.downloadFile.mockResolvedValueOnce({ statusCode: 500 });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Keep all on this phone' }));

    expect(await screen.findByText('1 of 2 ready to open with no signal.')).toBeVisible();
  });

  it('removes the file of a document that the snapshot no longer lists', async () => {
    const record = await renderKeptVault();

    act(() => setCachedRecords({ ...record, documents: [] }));

    await waitFor(() => expect(listUserFiles()).toEqual([]));
  });

  it('removes the files when it is unticked', async () => {
    await renderKeptVault();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Keep all on this phone' }));

    await waitFor(() => expect(listUserFiles()).toEqual([]));
  });
});
