import { downloadAuditExport } from '@/services/api/endpoints/audit';
import { getRecordFilesDirectory } from '@/services/fileCache/cachePaths';
import { getServices } from '@/services/Services';

const FILE_NAME = 'activity-log.csv';

export async function shareAuditExport(recordId: string): Promise<void> {
  const path = `${getRecordFilesDirectory(recordId)}/audit/${FILE_NAME}`;
  const uri = await downloadAuditExport(recordId, path);
  await getServices().shareSheet.shareFile({ uri, fileName: FILE_NAME, mime: 'text/csv' });
}
