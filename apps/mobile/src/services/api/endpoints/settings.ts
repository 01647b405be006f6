import { apiClient } from '@/services/api/apiClient';
import { downloadApiFile } from '@/services/api/downloadApiFile';

export async function requestAccountDeletion(): Promise<void> {
  await apiClient.post('/me/deletion');
}

export async function cancelAccountDeletion(): Promise<void> {
  await apiClient.delete('/me/deletion');
}

export async function sendSupportRequest(message: string): Promise<void> {
  await apiClient.post('/support-requests', { message });
}

export function downloadRecordArchive(recordId: string, path: string): Promise<string> {
  return downloadApiFile(`/records/${recordId}/archive`, path);
}
