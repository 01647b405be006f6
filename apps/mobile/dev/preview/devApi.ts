import axios from 'axios';

export const API_URL = `${location.origin}/api`;

export interface DevState {
  clockOffsetMs: number;
  inboxUrl: string;
  messages: { id: string; to: string; subject: string; text: string; code?: string }[];
}

export async function advanceServerClock(durationMs: number): Promise<void> {
  await axios.post(`${API_URL}/dev/clock`, { durationMs });
}

export async function fetchDevState(): Promise<DevState> {
  return (await axios.get<DevState>(`${API_URL}/dev/state`)).data;
}
