import type { Drill, DrillItem, DrillPreview } from '@kinrelay/shared/drills/drillSchemas';
import { apiClient } from '@/services/api/apiClient';

export async function fetchDrills(recordId: string): Promise<Drill[]> {
  return (await apiClient.get<Drill[]>(`/records/${recordId}/drills`)).data;
}

export async function startDrill(recordId: string, memberId: string): Promise<void> {
  await apiClient.post(`/records/${recordId}/drills`, { memberId });
}

export async function openDrillPreview(recordId: string, drillId: string): Promise<DrillPreview> {
  return (await apiClient.post<DrillPreview>(`/records/${recordId}/drills/${drillId}/preview`))
    .data;
}

export async function completeDrill(
  recordId: string,
  drillId: string,
  foundItems: DrillItem[]
): Promise<void> {
  await apiClient.post(`/records/${recordId}/drills/${drillId}/result`, { foundItems });
}
