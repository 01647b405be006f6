import { getFailureCount, isPending, needsDecision } from '@kinrelay/shared/sync/queuedEdits';
import { MAX_BLOCKING_FAILURE_COUNT } from '@kinrelay/shared/sync/replayEditQueue';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen, ScreenBannerContext } from '@/components/ui/Screen';
import { useRecords } from '@/store/recordSelectors';
import { syncRecords } from '@/store/syncRecords';
import { useEditQueueStore } from '@/store/useEditQueueStore';
import { useSessionStore } from '@/store/useSessionStore';
import { DecisionCard } from '../components/DecisionCard';
import { DiscardEditButton } from '../components/DiscardEditButton';
import { EditDetails } from '../components/EditDetails';
import { LastSyncedText } from '../components/LastSyncedText';
import { QueuedEditCard } from '../components/QueuedEditCard';
import { SyncSummaryCard } from '../components/SyncSummaryCard';

const MAX_LISTED_EDIT_COUNT = 20;

export function SyncStatusScreen(): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const entries = useEditQueueStore((state) => state.entries);
  const isSessionExpired = useSessionStore((state) => state.status === 'expired');
  const sync = useMutation({ mutationFn: syncRecords });
  const decisions = entries.filter(needsDecision);
  const pendingEntries = entries.filter(isPending);
  const unlistedCount = pendingEntries.length - MAX_LISTED_EDIT_COUNT;

  const footer = isSessionExpired ? (
    <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
  ) : (
    <Button
      label="Sync now"
      icon="sync"
      variant="tonal"
      isLoading={sync.isPending}
      onPress={sync.mutate}
    />
  );

  return (
    // The summary card takes the place of the banner that leads here.
    <ScreenBannerContext value={null}>
      <Screen title="Sync" footer={footer}>
        <SyncSummaryCard pendingCount={pendingEntries.length} />
        {decisions.length > 0 && (
          <Group title="To decide">
            {decisions.slice(0, MAX_LISTED_EDIT_COUNT).map((entry) => (
              <DecisionCard key={entry.id} entry={entry} />
            ))}
          </Group>
        )}
        {pendingEntries.length > 0 && (
          <Group title="Waiting to sync">
            {pendingEntries.slice(0, MAX_LISTED_EDIT_COUNT).map((entry) => (
              <QueuedEditCard key={entry.id} entry={entry}>
                <EditDetails recordId={entry.recordId} edit={entry.edit} />
                {getFailureCount(entry) > MAX_BLOCKING_FAILURE_COUNT && (
                  <DiscardEditButton entry={entry} label="Stop trying" />
                )}
              </QueuedEditCard>
            ))}
            {unlistedCount > 0 && (
              <AppText variant="secondary" isCentered>
                And {unlistedCount} more
              </AppText>
            )}
          </Group>
        )}
        {records.length > 0 && (
          <Group title="On this phone">
            <RowCard>
              {records.map(({ id, name }) => (
                <ListRow key={id} title={name} icon="folder-heart-outline">
                  <LastSyncedText recordId={id} />
                </ListRow>
              ))}
            </RowCard>
          </Group>
        )}
      </Screen>
    </ScreenBannerContext>
  );
}
