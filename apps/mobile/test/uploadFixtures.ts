import { act } from '@testing-library/react-native';
import { enqueueUpload } from '@/features/documents/store/uploadQueue';

/** Queues a PDF titled `title` for upload to the record. */
export function enqueueUploadFixture(recordId, title = 'IEP') {
  const file = { uri: `file:///picked/${title}.pdf`, fileName: `${title}.pdf`, sizeBytes: 2048 };
  const fields = {
    recordId,
    title,
    category: 'iep',
    sectionKey: null,
    expiresOn: null,
    isPhoto: false,
  };
  return act(() => enqueueUpload(file, fields));
}
