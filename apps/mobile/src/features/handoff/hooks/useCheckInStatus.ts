import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { getCheckInStatus, type CheckInStatus } from '@kinrelay/shared/handoff/checkInStatus';
import { listSuccessors } from '@kinrelay/shared/handoff/successorHandoff';
import { useEffect, useReducer } from 'react';
import { getServices } from '@/services/Services';
import { useRecords } from '@/store/recordSelectors';
import { useCheckInStore } from '@/store/useCheckInStore';

export function useCheckInStatus(): CheckInStatus | null {
  const checkIn = useCheckInStore((state) => state.checkIn);
  const successors = useRecords().flatMap(listSuccessors);

  // A check-in falls due with no change in any store.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return getCheckInStatus(checkIn, successors, getServices().clock.now());
}
