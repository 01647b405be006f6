import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from './DocumentPicker';

export const nativeDocumentPicker: DocumentPicker = {
  async pickFiles({ allowsMultiple }) {
    try {
      // Every type is offered: providers mislabel files, and the server detects the type by content.
      const files = await pick({ mode: 'import', allowMultiSelection: allowsMultiple });
      return files.map(({ uri, name, size }) => ({
        uri,
        fileName: name ?? 'Document',
        sizeBytes: size,
      }));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
