import type { CheckInResponse } from '@kinrelay/shared/handoff/handoffSchemas';
import { apiClient } from '../apiClient';

export async function getCheckIn(): Promise<CheckInResponse> {
  return (await apiClient.get<CheckInResponse>('/check-in')).data;
}

export async function postCheckIn(): Promise<CheckInResponse> {
  return (await apiClient.post<CheckInResponse>('/check-in')).data;
}

export async function pauseCheckIns(days: number): Promise<CheckInResponse> {
  return (await apiClient.put<CheckInResponse>('/check-in/pause', { days })).data;
}

export async function resumeCheckIns(): Promise<CheckInResponse> {
  return (await apiClient.delete<CheckInResponse>('/check-in/pause')).data;
}
