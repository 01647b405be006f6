import { getCalendarDate, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getServices } from '@/services/Services';

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, MINUTE_MS);
  // Timers pause in the background, where a screen can stay open overnight.
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the `YYYY-MM-DD` date in `timeZone`, and renders again when it changes. */
export function useToday(timeZone: string): string {
  return useSyncExternalStore(subscribeToClock, () =>
    getCalendarDate(getServices().clock.now(), timeZone)
  );
}
