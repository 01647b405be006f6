import { shareApiFile } from '@/services/exportFiles';

export function shareAuditExport(recordId: string): Promise<void> {
  return shareApiFile(`/records/${recordId}/audit/export`, {
    fileName: 'activity-log.csv',
    mime: 'text/csv',
  });
}
