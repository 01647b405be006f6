import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { getServices } from '@/services/Services';
import { useRecords } from '@/store/recordSelectors';
import { useCheckInStore } from '@/store/useCheckInStore';
import {
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '../store/useNotificationPermissionStore';

const PROMPT_ACTION = { label: 'Turn on notifications', onPress: requestNotificationPermission };
const SETTINGS_ACTION = {
  label: 'Open phone settings',
  onPress: (): Promise<void> => getServices().localNotifications.openSettings(),
};

/** Offers the system's prompt once there is a check-in or a reminder, and warns after a refusal. */
export function NotificationPermissionBanner(): ReactNode {
  const { permission, hasPrompted } = useNotificationPermissionStore();
  const hasCheckIn = useCheckInStore((state) => state.checkIn !== null);
  const records = useRecords();
  const hasReminders = records.some((record) => record.reminders.length > 0);

  if (permission === 'denied' && records.length > 0) {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title="Notifications are off"
        message="Check-ins and reminders will come by e-mail instead."
        action={hasPrompted ? SETTINGS_ACTION : PROMPT_ACTION}
      />
    );
  }
  if (permission === 'undetermined' && (hasCheckIn || hasReminders)) {
    return (
      <Notice
        tone="info"
        icon="bell-outline"
        title="Get a nudge when something is due"
        message="Check-ins and reminders can appear on your lock screen, with no health details."
        action={PROMPT_ACTION}
      />
    );
  }
  return null;
}
