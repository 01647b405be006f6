import { apiClient } from '@/services/api/apiClient';
import type { Connectivity } from '@/services/connectivity/Connectivity';

const AIRPLANE_MODE_KEY = 'isAirplaneModeOn';

export function isAirplaneModeOn(): boolean {
  return localStorage.getItem(AIRPLANE_MODE_KEY) === 'true';
}

export function setAirplaneMode(isOn: boolean): void {
  localStorage.setItem(AIRPLANE_MODE_KEY, String(isOn));
}

export function assertOnline(): void {
  if (isAirplaneModeOn()) {
    throw new Error('Airplane mode is on');
  }
}

/** The browser's own offline mode would also stop the page from reloading. */
export function blockRequestsWhileOffline(): void {
  apiClient.interceptors.request.use((config) => {
    assertOnline();
    return config;
  });
}

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine && !isAirplaneModeOn());
    for (const eventName of ['online', 'offline', 'storage']) {
      window.addEventListener(eventName, reportState, { signal: subscription.signal });
    }
    reportState();
    return () => subscription.abort();
  },
};
