import type { SheetPrintState } from '@kinrelay/shared/exports/exportSchemas';
import { apiClient } from '../apiClient';

export async function fetchSheetPrintState(recordId: string): Promise<SheetPrintState> {
  const response = await apiClient.get<SheetPrintState>(
    `/records/${recordId}/emergency-sheet/last-print`
  );
  return response.data;
}

export async function deleteSheetPrint(recordId: string): Promise<void> {
  await apiClient.delete(`/records/${recordId}/emergency-sheet/last-print`);
}

export async function confirmReview(recordId: string): Promise<void> {
  await apiClient.post(`/records/${recordId}/review`);
}
