import type {
  CreateRecordKeyRequest,
  DeliverRecordKeyRequest,
} from '@kinrelay/shared/keys/keySchemas';
import { apiClient } from '../apiClient';

export async function postRecordKey(
  recordId: string,
  request: CreateRecordKeyRequest
): Promise<void> {
  await apiClient.post(`/records/${recordId}/key`, request);
}

export async function putRecordKeyCopy(
  recordId: string,
  userId: string,
  request: DeliverRecordKeyRequest
): Promise<void> {
  await apiClient.put(`/records/${recordId}/key/copies/${userId}`, request);
}
