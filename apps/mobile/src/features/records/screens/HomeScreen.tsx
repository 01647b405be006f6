import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SecurityBanners } from '@/features/auth/components/SecurityBanners';
import { assertCanCreateRecord } from '@/features/billing/assertCanCreateRecord';
import { HandoffBanners } from '@/features/handoff/components/HandoffBanners';
import { InvitationCards } from '@/features/members/components/InvitationCards';
import { useInvitations } from '@/features/members/hooks/useInvitations';
import { InboxBellButton } from '@/features/notifications/components/InboxBellButton';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { ApiError } from '@/services/api/ApiError';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';
import { useRecords } from '@/store/recordSelectors';
import { syncRecords } from '@/store/syncRecords';
import { useRecordCacheStore } from '@/store/useRecordCacheStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useAppTheme } from '@/theme/useAppTheme';
import { FirstRecordCard } from '../components/home/FirstRecordCard';
import { NewRecordDialog } from '../components/home/NewRecordDialog';
import { RecordCard } from '../components/home/RecordCard';

function getSalutation(hour: number): string {
  if (hour < 5) {
    return 'Hello';
  }
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen(): ReactNode {
  const { dark } = useAppTheme();
  const records = useRecords();
  const { data: invitations } = useInvitations();
  const cacheStatus = useRecordCacheStore(({ status }) => status);
  const cacheError = useRecordCacheStore(({ error }) => error);
  const firstName = useSessionStore(({ user }) => user?.displayName.trim().split(/\s+/)[0]);
  const [isNaming, setIsNaming] = useState(false);
  const limitCheck = useMutation({
    mutationFn: assertCanCreateRecord,
    onSuccess: () => setIsNaming(true),
  });
  const salutation = getSalutation(useCurrentTime().getHours());
  const hasRecords = records.length > 0;
  const isHeroShown = !hasRecords && !invitations?.length;

  // A 402 is shown by the upgrade prompt.
  const limitCheckError =
    limitCheck.error instanceof ApiError && limitCheck.error.statusCode === 402
      ? null
      : limitCheck.error;

  // The dark theme's tonal fill is too close to the hero card's color.
  const heroButtonVariant = dark ? 'filled' : 'tonal';
  const newRecordButton = (
    <Button
      label="New record"
      icon="plus"
      variant={isHeroShown ? heroButtonVariant : 'text'}
      isLoading={limitCheck.isPending}
      onPress={limitCheck.mutate}
    />
  );
  return (
    <Screen
      title={firstName ? `${salutation}, ${firstName}` : salutation}
      isTabRoot
      headerAction={<InboxBellButton />}
    >
      <HandoffBanners />
      <SecurityBanners />
      <InvitationCards />
      {hasRecords && (
        <Group title="Care records">
          {records.map((record) => (
            <RecordCard key={record.id} record={record} />
          ))}
          {newRecordButton}
        </Group>
      )}
      {!hasRecords && cacheStatus === 'loading' && <Skeleton />}
      {!hasRecords && cacheStatus === 'error' && (
        <ErrorNotice error={cacheError} onRetry={syncRecords} />
      )}
      {!hasRecords &&
        cacheStatus === 'ready' &&
        (isHeroShown ? <FirstRecordCard>{newRecordButton}</FirstRecordCard> : newRecordButton)}
      <ErrorNotice error={limitCheckError} />
      <NotificationPermissionBanner />
      <NewRecordDialog isOpen={isNaming} onClose={() => setIsNaming(false)} />
    </Screen>
  );
}
