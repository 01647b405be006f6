import type { CreateRecordRequest } from '@kinrelay/shared/records/recordSchemas';
import { apiClient } from '../apiClient';

export async function createRecord(request: CreateRecordRequest): Promise<void> {
  await apiClient.post('/records', request);
}

export async function deleteRecord(recordId: string): Promise<void> {
  await apiClient.delete(`/records/${recordId}`);
}
