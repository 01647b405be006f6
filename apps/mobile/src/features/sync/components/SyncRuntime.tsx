import type { ReactNode } from 'react';
import { useAccessExpiry } from '../hooks/useAccessExpiry';
import { useAutomaticSync } from '../hooks/useAutomaticSync';
import { useEditRetry } from '../hooks/useEditRetry';

export function SyncRuntime(): ReactNode {
  useAutomaticSync();
  useEditRetry();
  useAccessExpiry();
  return null;
}
