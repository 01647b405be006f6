import type { ReactNode } from 'react';
import { AuthRuntime } from '@/features/auth/components/AuthRuntime';
import { BillingRuntime } from '@/features/billing/components/BillingRuntime';
import { DocumentRuntime } from '@/features/documents/components/DocumentRuntime';
import { KeyRuntime } from '@/features/keys/components/KeyRuntime';
import { NotificationRuntime } from '@/features/notifications/components/NotificationRuntime';
import { RecordRuntime } from '@/features/records/components/RecordRuntime';
import { SyncRuntime } from '@/features/sync/components/SyncRuntime';

/** Each feature's background work and app-wide dialogs, mounted while a user is signed in. */
export function SignedInRuntime(): ReactNode {
  return (
    <>
      <AuthRuntime />
      <BillingRuntime />
      <DocumentRuntime />
      <KeyRuntime />
      <NotificationRuntime />
      <RecordRuntime />
      <SyncRuntime />
    </>
  );
}
