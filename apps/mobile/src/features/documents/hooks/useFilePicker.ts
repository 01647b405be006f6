import { CodedError } from '@kinrelay/shared/common/CodedError';
import { MAX_FILE_SIZE_BYTES } from '@kinrelay/shared/documents/fileSizes';
import { useMutation } from '@tanstack/react-query';
import type { PickedFile, PickOptions } from '@/services/documentPicker/DocumentPicker';
import { getServices } from '@/services/Services';

export type FileSource = 'camera' | 'library' | 'files';

export interface FilePicker {
  openPicker: (source: FileSource) => void;
  error: unknown;
}

const PICK_BY_SOURCE: Record<FileSource, (options: PickOptions) => Promise<PickedFile[]>> = {
  camera: () => getServices().imagePicker.takePhoto(),
  library: (options) => getServices().imagePicker.pickPhotos(options),
  files: (options) => getServices().documentPicker.pickFiles(options),
};

/** Finds what the server would refuse, before any byte is sent. */
export function findFileSizeError({ sizeBytes }: PickedFile): CodedError | null {
  if (sizeBytes === 0) {
    return new CodedError('file_empty', 'sizeBytes is 0');
  }
  if (sizeBytes && sizeBytes > MAX_FILE_SIZE_BYTES) {
    return new CodedError(
      'file_too_large',
      `sizeBytes ${sizeBytes} exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`
    );
  }
  return null;
}

/** Calls `onPick` with each chosen file. What it throws becomes `error`. */
export function useFilePicker(
  options: PickOptions,
  onPick: (file: PickedFile) => void | Promise<void>
): FilePicker {
  const { mutate, error } = useMutation({
    mutationFn: async (source: FileSource) => {
      for (const file of await PICK_BY_SOURCE[source](options)) {
        await onPick(file);
      }
    },
  });
  return { openPicker: mutate, error };
}
