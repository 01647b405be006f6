import { pick } from '@react-native-documents/picker';
import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));

const OPTIONS = { allowsMultiple: true };

it('returns a file whose provider reports no name or size', async () => {
  pick.mockResolvedValue([{ uri: 'content://files/7', name: null, size: null }]);

  const files = await nativeDocumentPicker.pickFiles(OPTIONS);

  expect(files).toEqual([{ uri: 'content://files/7', fileName: 'Document', sizeBytes: null }]);
});

it('returns no files when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocumentPicker.pickFiles(OPTIONS)).toEqual([]);
});

it('rethrows any other failure', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(nativeDocumentPicker.pickFiles(OPTIONS)).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
