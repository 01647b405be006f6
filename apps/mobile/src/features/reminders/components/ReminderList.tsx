import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { canCreateReminders } from '@kinrelay/shared/reminders/reminderPermissions';
import { type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { groupReminders } from '../groupReminders';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useReminderCompletion } from '../hooks/useReminderCompletion';
import { AddReminderButton } from './AddReminderButton';
import { NextDateForm } from './NextDateForm';
import { ReminderRow } from './ReminderRow';

const NO_REMINDERS = (
  <EmptyState
    icon="calendar-check-outline"
    title="No reminders yet"
    message="Refill, renewal and expiry dates in the record appear here by themselves."
  />
);

interface ReminderListProps extends ScreenHeaderProps {
  records: RecordSnapshot[];
  emptyState?: ReactElement;
}

/** The whole screen, for the tab and for one record. */
export function ReminderList({
  records,
  emptyState = NO_REMINDERS,
  ...headerProps
}: ReminderListProps): ReactNode {
  const now = useCurrentTime();
  const groups = groupReminders(records, now);
  const completion = useReminderCompletion();
  const { confirmation } = completion;
  const editableRecords = records.filter((record) => canCreateReminders(record.permissions));

  const footer = (
    <>
      {confirmation && (
        <Notice
          tone="success"
          message={confirmation.message}
          action={{ label: 'Undo', onPress: confirmation.undoCompletion }}
          onDismiss={completion.dismissConfirmation}
        />
      )}
      {editableRecords.length > 0 && <AddReminderButton records={editableRecords} />}
    </>
  );
  return (
    <Screen {...headerProps} isScrollable={false} footer={footer}>
      <GroupedList
        groups={groups}
        emptyState={emptyState}
        renderRow={(reminder) => (
          <>
            <ReminderRow
              reminder={reminder}
              now={now}
              showsRecordName={records.length > 1}
              isToggleDisabled={completion.isToggleDisabled}
              onToggle={() => completion.toggleReminder(reminder)}
            />
            {completion.awaitingDateReminderId === reminder.id && (
              <NextDateForm
                dueOn={reminder.dueOn}
                onComplete={(nextDueOn) => completion.completeReminder(reminder, nextDueOn)}
                onCancel={completion.cancelCompletion}
              />
            )}
          </>
        )}
      />
    </Screen>
  );
}
