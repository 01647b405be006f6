import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { listSensitiveValues } from '@kinrelay/shared/settings/listSensitiveValues';
import { ARCHIVE_FORMAT_VERSION } from '@kinrelay/shared/settings/settingsSchemas';
import { confirmUserPresence } from '@/features/auth/confirmUserPresence';
import { loadRecordKey } from '@/features/keys/loadRecordKey';
import { tryDecryptField } from '@/features/keys/tryDecryptField';
import { shareApiFile, shareTextFile } from '@/services/exportFiles';

export function shareRecordArchive(record: RecordSnapshot): Promise<void> {
  return shareApiFile(`/records/${record.id}/archive`, {
    fileName: `${record.name} care record.zip`,
    mime: 'application/zip',
  });
}

/** Writes the values that the server cannot read, and therefore cannot put in the archive. */
export async function shareSensitiveValues(record: RecordSnapshot): Promise<void> {
  if (!(await confirmUserPresence('Export protected numbers'))) {
    return;
  }
  const recordKey = await loadRecordKey(record);
  const values = listSensitiveValues(record).map(({ ciphertext, ...location }) => ({
    ...location,
    value: tryDecryptField(ciphertext, recordKey, location),
  }));
  await shareTextFile(
    JSON.stringify({ formatVersion: ARCHIVE_FORMAT_VERSION, recordId: record.id, values }, null, 2),
    { fileName: `${record.name} protected numbers.json`, mime: 'application/json' }
  );
}
