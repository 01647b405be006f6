import type { AuditActor, AuditPage, AuditQuery } from '@kinrelay/shared/audit/auditSchemas';
import { apiClient } from '../apiClient';
import { downloadApiFile } from '../downloadApiFile';

export async function fetchAuditPage(recordId: string, query: AuditQuery): Promise<AuditPage> {
  return (await apiClient.get(`/records/${recordId}/audit/events`, { params: query })).data;
}

export async function fetchAuditActors(recordId: string): Promise<AuditActor[]> {
  return (await apiClient.get(`/records/${recordId}/audit/actors`)).data;
}

/** Streams the CSV to `path` in the file cache and returns the file's URI. */
export function downloadAuditExport(recordId: string, path: string): Promise<string> {
  return downloadApiFile(`/records/${recordId}/audit/export`, path);
}
