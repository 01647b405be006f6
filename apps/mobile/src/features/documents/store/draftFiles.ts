import { CodedError } from '@kinrelay/shared/common/CodedError';
import { splitFileName } from '@kinrelay/shared/documents/fileNames';
import { createId } from '@/services/createId';
import { getRecordFilesDirectory } from '@/services/fileCache/cachePaths';
import { getServices } from '@/services/Services';
import type { TitledFile } from './useDocumentDraftStore';

/** Keeps a picked file across a kill, which on Android often happens while the camera is open. */
export async function importDraftFile(recordId: string, file: TitledFile): Promise<TitledFile> {
  const { extension } = splitFileName(file.fileName);
  const path = `${getRecordFilesDirectory(recordId)}/drafts/${createId()}${extension}`;
  try {
    await getServices().fileCache.importFile(file.uri, path);
  } catch {
    await getServices().fileCache.removePath(path);
    throw new CodedError('file_unreadable', `importFile failed for path "${path}"`);
  }
  return resolveDraftFile({ ...file, path });
}

/** Sets `uri` from `path`, because an iOS update moves the app's directory. */
export async function resolveDraftFile(file: TitledFile): Promise<TitledFile> {
  const uri = file.path && (await getServices().fileCache.getFileUri(file.path));
  if (!uri) {
    throw new CodedError('file_unreadable', `path "${file.path}" does not exist`);
  }
  return { ...file, uri };
}

export async function removeDraftFile({ path }: TitledFile): Promise<void> {
  if (path) {
    await getServices().fileCache.removePath(path);
  }
}
