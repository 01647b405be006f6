import { formatDateTime } from '@kinrelay/shared/common/dates';
import { canAddShiftNote } from '@kinrelay/shared/staffPlans/assignments';
import type { StaticScreenProps } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { fetchShiftNotes, type StaffPlanKey } from '@/services/api/endpoints/staffPlans';
import { ShiftNoteForm } from '../components/ShiftNoteForm';
import { StaffPlanLoader, type StaffPlanProps } from '../components/StaffPlanLoader';

const SCREEN_TITLE = 'Shift notes';

function ShiftNotes({ record, plan }: StaffPlanProps): ReactNode {
  const planKey = { recordId: record.id, planId: plan.id };
  const query = useInfiniteQuery({
    queryKey: ['shiftNotes', plan.id],
    queryFn: ({ pageParam }) => fetchShiftNotes(planKey, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const notes = query.data?.pages.flatMap((page) => page.notes);

  return (
    <Screen title={SCREEN_TITLE}>
      <LapsedPlanNotice record={record} />
      {canAddShiftNote(record.permissions, plan) && !record.permissions.isPlanLapsed && (
        <ShiftNoteForm {...planKey} onAdded={query.refetch} />
      )}
      {query.isPending && <Skeleton />}
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      {notes?.length === 0 && (
        <EmptyState
          icon="note-text-outline"
          title="No notes yet"
          message="Note what the next person should know. This is not a timesheet or a record of medication given."
        />
      )}
      <Stack>
        {notes?.map(({ id, authorName, createdAt, text }) => (
          <Card key={id}>
            <CardHeading
              leading={<Avatar name={authorName} />}
              title={authorName}
              message={formatDateTime(createdAt)}
            />
            <AppText selectable>{text}</AppText>
          </Card>
        ))}
      </Stack>
      {query.hasNextPage && (
        <Button
          label="Show earlier notes"
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Screen>
  );
}

export function ShiftNotesScreen({ route }: StaticScreenProps<StaffPlanKey>): ReactNode {
  return <StaffPlanLoader {...route.params} title={SCREEN_TITLE} component={ShiftNotes} />;
}
