import { sanitizeFileName } from '@kinrelay/shared/documents/fileNames';
import { downloadApiFile } from './api/downloadApiFile';
import { USER_FILES_DIRECTORY } from './fileCache/cachePaths';
import { getServices } from './Services';
import type { SharedFile } from './shareSheet/ShareSheet';

type ExportFile = Omit<SharedFile, 'uri'>;

const EXPORT_DIRECTORY = `${USER_FILES_DIRECTORY}/exports`;

async function shareExportFile(
  file: ExportFile,
  writeFile: (path: string) => Promise<unknown>
): Promise<void> {
  const { fileCache, shareSheet } = getServices();
  const fileName = sanitizeFileName(file.fileName);
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await writeFile(path);
  const uri = await fileCache.getFileUri(path);
  if (!uri) {
    throw new Error(`The file was removed from "${EXPORT_DIRECTORY}" before it was shared`);
  }
  await shareSheet.shareFile({ uri, fileName, mime: file.mime });
}

/** Downloads `GET <apiPath>` and opens the share sheet with it. */
export function shareApiFile(apiPath: string, file: ExportFile): Promise<void> {
  return shareExportFile(file, (path) => downloadApiFile(apiPath, path));
}

export function shareTextFile(text: string, file: ExportFile): Promise<void> {
  return shareExportFile(file, (path) => getServices().fileCache.writeText(path, text));
}

/** Separate from sharing, because on Android the receiving app reads a file after the sheet closes. */
export function removeExportFiles(): Promise<void> {
  return getServices().fileCache.removePath(EXPORT_DIRECTORY);
}
