import type { HandoffTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export const ORDERED_TRIGGERS: HandoffTrigger[] = ['emergency', 'missed_checkin', 'scheduled'];

export const RULE_DISPLAY: Record<HandoffTrigger, { title: string; icon: IconName; tone: Tone }> = {
  emergency: { title: 'Emergency request', icon: 'alarm-light-outline', tone: 'secondary' },
  missed_checkin: { title: 'Missed check-ins', icon: 'timer-sand', tone: 'primary' },
  scheduled: { title: 'Scheduled date', icon: 'calendar-outline', tone: 'info' },
};
