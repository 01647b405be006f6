import { apiClient } from '@/services/api/apiClient';

export async function requestAccountDeletion(): Promise<void> {
  await apiClient.post('/me/deletion');
}

export async function cancelAccountDeletion(): Promise<void> {
  await apiClient.delete('/me/deletion');
}

export async function sendSupportRequest(message: string): Promise<void> {
  await apiClient.post('/support-requests', { message });
}
