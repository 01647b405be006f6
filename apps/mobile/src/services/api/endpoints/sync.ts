import { recordListSchema, type RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import {
  editResponseSchema,
  type EditRequest,
  type EditResponse,
} from '@kinrelay/shared/sync/editRequest';
import type { HistoryPage, HistoryQuery, RecordView } from '@kinrelay/shared/sync/syncSchemas';
import { z } from 'zod';
import { apiClient } from '../apiClient';
import { createNetworkError } from '../ApiError';

export interface TaggedSnapshot {
  snapshot: RecordSnapshot;
  etag: string | undefined;
}

/** A captive portal answers 200 with its own page, which must not pass for the API's response. */
function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const { data, error } = schema.safeParse(body);
  if (error) {
    throw createNetworkError(error);
  }
  return data;
}

export async function listRecordIds(): Promise<string[]> {
  const { data } = await apiClient.get('/records');
  return parseBody(recordListSchema, data).records.map((record) => record.id);
}

/** Returns `null` when the copy that `etag` names is current. */
export async function fetchSnapshot(
  recordId: string,
  etag: string | undefined
): Promise<TaggedSnapshot | null> {
  const { status, data, headers } = await apiClient.get<RecordSnapshot>(`/records/${recordId}`, {
    headers: { 'If-None-Match': etag },
    validateStatus: (statusCode) => statusCode === 200 || statusCode === 304,
  });
  if (status === 304) {
    return null;
  }
  // Only the id is checked, because a newer server may send values that this build lacks.
  parseBody(z.object({ id: z.literal(recordId) }), data);
  return { snapshot: data, etag: headers.etag };
}

export async function sendEdit(
  request: EditRequest,
  idempotencyKey: string
): Promise<EditResponse> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const { data } = await apiClient.request({ ...request, headers });
  return parseBody(editResponseSchema, data);
}

export async function fetchHistoryPage(
  recordId: string,
  query: HistoryQuery
): Promise<HistoryPage> {
  return (await apiClient.get(`/records/${recordId}/history`, { params: query })).data;
}

export async function sendViewReport(views: RecordView[]): Promise<void> {
  await apiClient.post('/record-views', { views });
}
