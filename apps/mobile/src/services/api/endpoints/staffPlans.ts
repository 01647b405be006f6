import type { Fingerprint } from '@kinrelay/shared/exports/fingerprints';
import type {
  AddShiftNoteRequest,
  SaveStaffPlanRequest,
  ShiftNotePage,
} from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { apiClient } from '../apiClient';

export type StaffPlanKey = { recordId: string; planId: string };

function getPlanPath({ recordId, planId }: StaffPlanKey): string {
  return `/records/${recordId}/staff-plans/${planId}`;
}

export async function saveStaffPlan(
  key: StaffPlanKey,
  request: SaveStaffPlanRequest
): Promise<void> {
  await apiClient.put(getPlanPath(key), request);
}

export async function deleteStaffPlan(key: StaffPlanKey): Promise<void> {
  await apiClient.delete(getPlanPath(key));
}

export async function assignStaffPlan(key: StaffPlanKey, memberId: string): Promise<void> {
  await apiClient.put(`${getPlanPath(key)}/assignments/${memberId}`);
}

export async function unassignStaffPlan(key: StaffPlanKey, memberId: string): Promise<void> {
  await apiClient.delete(`${getPlanPath(key)}/assignments/${memberId}`);
}

export async function acknowledgeStaffPlan(
  key: StaffPlanKey,
  fingerprint: Fingerprint
): Promise<void> {
  await apiClient.put(`${getPlanPath(key)}/acknowledgement`, { fingerprint });
}

export async function fetchShiftNotes(
  key: StaffPlanKey,
  cursor: number | null
): Promise<ShiftNotePage> {
  const response = await apiClient.get<ShiftNotePage>(`${getPlanPath(key)}/notes`, {
    params: { cursor },
  });
  return response.data;
}

export async function addShiftNote(key: StaffPlanKey, request: AddShiftNoteRequest): Promise<void> {
  await apiClient.post(`${getPlanPath(key)}/notes`, request);
}
