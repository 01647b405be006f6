import { useEffect, type ReactNode } from 'react';
import { getServices } from '@/services/Services';
import { useOpenLinkPath } from '../hooks/useOpenLinkPath';
import { usePushConnection } from '../hooks/usePushConnection';
import { useScheduledNotifications } from '../hooks/useScheduledNotifications';

/** Mount it after the navigator, which must be ready for the press that started the app. */
export function NotificationRuntime(): ReactNode {
  const openLinkPath = useOpenLinkPath();
  usePushConnection();
  useScheduledNotifications();
  useEffect(() => getServices().localNotifications.onPress(openLinkPath), [openLinkPath]);
  return null;
}
