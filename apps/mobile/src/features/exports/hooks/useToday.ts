import { getCalendarDate } from '@kinrelay/shared/common/dates';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';

/** Returns the `YYYY-MM-DD` date in `timeZone`. */
export function useToday(timeZone: string): string {
  return getCalendarDate(useCurrentTime(), timeZone);
}
