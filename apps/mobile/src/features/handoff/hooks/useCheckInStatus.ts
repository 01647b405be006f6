import { getCheckInStatus, type CheckInStatus } from '@kinrelay/shared/handoff/checkInStatus';
import { listSuccessors } from '@kinrelay/shared/handoff/successorHandoff';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';
import { useRecords } from '@/store/recordSelectors';
import { useCheckInStore } from '@/store/useCheckInStore';

export function useCheckInStatus(): CheckInStatus | null {
  const checkIn = useCheckInStore((state) => state.checkIn);
  const successors = useRecords().flatMap(listSuccessors);

  return getCheckInStatus(checkIn, successors, useCurrentTime());
}
