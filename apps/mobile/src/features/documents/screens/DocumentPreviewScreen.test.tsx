import { buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildDocument } from '@kinrelay/shared/test/documentBuilders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { queryClient } from '@/store/queryClient';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { syncDocumentCache } from '../store/syncDocumentCache';
import { DocumentPreviewScreen } from './DocumentPreviewScreen';

const RECORD = buildRecordSnapshot();
const DOCUMENT = buildDocument();

const device = setUpDevice();
jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(1000, 630));

function renderPreview(overrides) {
  setCachedRecords({ ...RECORD, documents: [{ ...DOCUMENT, ...overrides }] });
  const params = { recordId: RECORD.id, documentId: DOCUMENT.id };
  return renderScreen(<DocumentPreviewScreen route={{ params }} />);
}

it('opens a PDF offline once it has been opened online', async () => {
  const { unmount } = renderPreview();
  await screen.findByLabelText('Neurology report');
  unmount();
  queryClient.clear();
  await syncDocumentCache();
  device.fileCache.downloadFile.mockRejectedValue(new Error('offline'));

  renderPreview();

  expect(await screen.findByLabelText('Neurology report')).toBeVisible();
});

it('says that a document is not on the phone while offline', async () => {
  device.fileCache.downloadFile.mockRejectedValue(new Error('offline'));

  renderPreview();

  expect(await screen.findByText('Not on this phone yet')).toBeVisible();
});

it('shows the JPEG preview of a HEIC image', async () => {
  renderPreview({ mime: 'image/heic', hasPreview: true });

  const image = await screen.findByRole('img', { name: 'Neurology report' });

  expect(image.props.source.uri).toMatch(/preview\.jpg$/);
});

it('says that the preview of a TIFF is its first page', async () => {
  renderPreview({ mime: 'image/tiff', hasPreview: true });

  expect(await screen.findByText(/This shows the first page/)).toBeVisible();
});

it('offers another app for a Word file', async () => {
  renderPreview({ mime: 'application/msword' });

  expect(await screen.findByText('This file opens in another app')).toBeVisible();
});

it('offers another app when the PDF viewer fails', async () => {
  renderPreview();

  fireEvent(await screen.findByLabelText('Neurology report'), 'error');

  expect(screen.getByText('This file opens in another app')).toBeVisible();
});

it('shares the original under its own name', async () => {
  renderPreview({ fileName: 'Evaluación 계획.pdf' });

  fireEvent.press(screen.getByRole('button', { name: 'Print or share' }));

  await waitFor(() =>
    expect(device.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\/Evaluación 계획\.pdf$/),
      fileName: 'Evaluación 계획.pdf',
      mime: 'application/pdf',
    })
  );
});

it('does not download a pending document', () => {
  renderPreview({ scanState: 'pending' });

  expect(screen.getByText(/still being checked for viruses/)).toBeVisible();
  expect(device.fileCache.downloadFile).not.toHaveBeenCalled();
});
