import isEqual from 'fast-deep-equal';
import { useEffect, useRef } from 'react';
import { useIsAppActive } from '@/features/sync/hooks/useIsAppActive';
import type { ScheduledNotification } from '@/services/localNotifications/LocalNotifications';
import { getServices } from '@/services/Services';
import { useRecords } from '@/store/recordSelectors';
import { useCheckInStore } from '@/store/useCheckInStore';
import { useRecordIndexStore } from '@/store/useRecordCacheStore';
import { planNotifications } from '../planNotifications';
import {
  refreshNotificationPermission,
  useNotificationPermissionStore,
} from '../store/useNotificationPermissionStore';

/** Refills the phone's scheduled notifications at launch and after every sync or edit. */
export function useScheduledNotifications(): void {
  const records = useRecords();
  const checkIn = useCheckInStore((state) => state.checkIn);
  const syncedAtByRecordId = useRecordIndexStore((state) => state.syncedAtByRecordId);
  const permission = useNotificationPermissionStore((state) => state.permission);
  const isAppActive = useIsAppActive();
  const appliedPlan = useRef<ScheduledNotification[] | null>(null);

  useEffect(() => {
    if (isAppActive) {
      void refreshNotificationPermission();
    }
  }, [isAppActive]);

  useEffect(() => {
    const { clock, localNotifications } = getServices();
    const plan = permission === 'granted' ? planNotifications(records, checkIn, clock.now()) : [];
    if (permission === null || isEqual(plan, appliedPlan.current)) {
      return;
    }
    appliedPlan.current = plan;
    localNotifications.replaceScheduledNotifications(plan).catch(() => {
      // The next sync then applies the plan again.
      appliedPlan.current = null;
    });
  }, [records, checkIn, permission, syncedAtByRecordId, isAppActive]);
}
