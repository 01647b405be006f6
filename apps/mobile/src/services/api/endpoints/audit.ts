import type { AuditActor, AuditPage, AuditQuery } from '@kinrelay/shared/audit/auditSchemas';
import { apiClient } from '../apiClient';

export async function fetchAuditPage(recordId: string, query: AuditQuery): Promise<AuditPage> {
  return (await apiClient.get(`/records/${recordId}/audit/events`, { params: query })).data;
}

export async function fetchAuditActors(recordId: string): Promise<AuditActor[]> {
  return (await apiClient.get(`/records/${recordId}/audit/actors`)).data;
}
