import { sanitizeFileName } from '@kinrelay/shared/documents/fileNames';
import { decryptField } from '@kinrelay/shared/keys/fieldEncryption';
import type { RecordKey } from '@kinrelay/shared/keys/recordKey';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import {
  listSensitiveValues,
  type SensitiveValue,
} from '@kinrelay/shared/settings/listSensitiveValues';
import { ARCHIVE_FORMAT_VERSION } from '@kinrelay/shared/settings/settingsSchemas';
import { confirmUserPresence } from '@/features/auth/confirmUserPresence';
import { loadRecordKey } from '@/features/keys/loadRecordKey';
import { downloadRecordArchive } from '@/services/api/endpoints/settings';
import { USER_FILES_DIRECTORY } from '@/services/fileCache/cachePaths';
import { getServices } from '@/services/Services';

const EXPORT_DIRECTORY = `${USER_FILES_DIRECTORY}/exports`;

export function removeExportFiles(): Promise<void> {
  return getServices().fileCache.removePath(EXPORT_DIRECTORY);
}

export async function shareRecordArchive(record: RecordSnapshot): Promise<void> {
  const fileName = sanitizeFileName(`${record.name} care record.zip`);
  const uri = await downloadRecordArchive(record.id, `${EXPORT_DIRECTORY}/${fileName}`);
  await getServices().shareSheet.shareFile({ uri, fileName, mime: 'application/zip' });
}

/** Returns `null` for a value that was encrypted under a record key that has been lost. */
function decryptValue(
  { ciphertext, ...location }: SensitiveValue,
  recordKey: RecordKey
): string | null {
  try {
    return decryptField(ciphertext, recordKey, location);
  } catch {
    return null;
  }
}

/** Writes the values that the server cannot read, and therefore cannot put in the archive. */
export async function shareSensitiveValues(record: RecordSnapshot): Promise<void> {
  const { fileCache, shareSheet } = getServices();
  if (!(await confirmUserPresence('Export protected numbers'))) {
    return;
  }
  const recordKey = await loadRecordKey(record);
  const values = listSensitiveValues(record).map((entry) => {
    const { ciphertext, ...description } = entry;
    return { ...description, value: decryptValue(entry, recordKey) };
  });

  const fileName = sanitizeFileName(`${record.name} protected numbers.json`);
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await fileCache.writeText(
    path,
    JSON.stringify({ formatVersion: ARCHIVE_FORMAT_VERSION, recordId: record.id, values }, null, 2)
  );
  const uri = await fileCache.getFileUri(path);
  if (uri) {
    await shareSheet.shareFile({ uri, fileName, mime: 'application/json' });
  }
}
