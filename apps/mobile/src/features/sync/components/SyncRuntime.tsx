import type { ReactNode } from 'react';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useAccessExpiry } from '../hooks/useAccessExpiry';
import { useAutomaticSync } from '../hooks/useAutomaticSync';
import { useEditRetry } from '../hooks/useEditRetry';
import { useSyncAlert } from '../hooks/useSyncAlert';

export function SyncRuntime(): ReactNode {
  useAutomaticSync();
  useEditRetry();
  useAccessExpiry();
  useAnnouncement(useSyncAlert()?.title);
  return null;
}
