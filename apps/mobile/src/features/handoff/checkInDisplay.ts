import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { CheckInStatus } from '@kinrelay/shared/handoff/checkInStatus';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export interface CheckInDisplay {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function getCheckInDisplay({ state, deadline }: CheckInStatus): CheckInDisplay {
  const time = formatDateTime(deadline);
  switch (state) {
    case 'current':
      return {
        icon: 'shield-check-outline',
        tone: 'success',
        title: 'You are checked in',
        message: `Your next check-in is due ${time}.`,
      };
    case 'paused':
      return {
        icon: 'pause-circle-outline',
        tone: 'info',
        title: 'Check-ins are paused',
        message: `Your next check-in is due ${time}.`,
      };
    case 'due':
      return {
        icon: 'bell-ring-outline',
        tone: 'secondary',
        title: 'Time to check in',
        message: `Your check-in was due ${time}.`,
      };
    case 'pending':
      return {
        icon: 'timer-alert-outline',
        tone: 'error',
        title: 'Final notice: please check in',
        message: `Unless you do, your successor gets access on ${time}.`,
      };
  }
}
