import type { DocumentPicker, PickedFile } from '@/services/documentPicker/DocumentPicker';

export function openFileChooser(options: {
  accept?: string;
  multiple?: boolean;
}): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          uri: URL.createObjectURL(file),
          fileName: file.name,
          sizeBytes: file.size,
        }))
      );
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  pickFiles: ({ allowsMultiple }) => openFileChooser({ multiple: allowsMultiple }),
};
