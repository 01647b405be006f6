import { SECOND_MS } from '@kinrelay/shared/common/dates';
import { useLayoutEffect } from 'react';
import { removeEndedRecords } from '@/store/recordCache';
import { useIsAppActive } from './useIsAppActive';

const CHECK_INTERVAL_MS = 15 * SECOND_MS;

/** Removes a record when the membership ends, and before the first frame after a suspension. */
export function useAccessExpiry(): void {
  const isAppActive = useIsAppActive();

  useLayoutEffect(() => {
    if (isAppActive) {
      void removeEndedRecords();
      const timer = setInterval(removeEndedRecords, CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isAppActive]);
}
