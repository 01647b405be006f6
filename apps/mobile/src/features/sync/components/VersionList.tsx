import type { ItemEdit } from '@kinrelay/shared/records/itemEdits';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { SCOPE_LABELS, type RecordScope } from '@kinrelay/shared/records/scopes';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { GroupedList } from '@/components/ui/GroupedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { enqueueEdit } from '@/store/enqueueEdit';
import { useItemHistory } from '../hooks/useItemHistory';
import { EditDetails } from './EditDetails';
import { SyncStatusPill } from './SyncStatusPill';
import { VersionCard } from './VersionCard';

interface VersionListProps {
  record: RecordSnapshot;
  scope: RecordScope;
  itemId: string | undefined;
}

export function VersionList({ record, scope, itemId }: VersionListProps): ReactNode {
  const history = useItemHistory(record, scope, itemId);
  const [restoringEdit, setRestoringEdit] = useState<ItemEdit | null>(null);

  function handleRestore(edit: ItemEdit): void {
    setRestoringEdit(null);
    void enqueueEdit(record.id, edit);
  }

  return (
    <>
      <GroupedList
        groups={[{ title: SCOPE_LABELS[scope], data: history.data ?? [] }]}
        renderRow={(version) => (
          <VersionCard
            record={record}
            scope={scope}
            version={version}
            onRestore={setRestoringEdit}
          />
        )}
        header={
          <Stack>
            <ErrorNotice error={history.error} onRetry={history.refetch} />
            <SyncStatusPill recordId={record.id} itemKey={itemId ?? scope} />
          </Stack>
        }
        footer={
          history.hasNextPage ? (
            <Button
              label="Show earlier changes"
              variant="text"
              isLoading={history.isFetchingNextPage}
              onPress={history.fetchNextPage}
            />
          ) : undefined
        }
        emptyState={
          <Stack>
            {history.isPending && <Skeleton />}
            {history.isSuccess && !history.hasNextPage && (
              <EmptyState
                icon="history"
                title="No changes yet"
                message="Each change appears here, with who made it and when."
              />
            )}
          </Stack>
        }
      />
      <Dialog
        isOpen={restoringEdit !== null}
        title="Restore this?"
        onClose={() => setRestoringEdit(null)}
      >
        {restoringEdit && (
          <>
            <AppText color="onSurfaceVariant">
              Everyone who can read this part of the record will see:
            </AppText>
            <EditDetails recordId={record.id} edit={restoringEdit} />
            <Button label="Restore" onPress={() => handleRestore(restoringEdit)} />
          </>
        )}
      </Dialog>
    </>
  );
}
