import { formatDate } from '@kinrelay/shared/common/dates';
import { completeOccurrence } from '@kinrelay/shared/reminders/reminderTransitions';
import { useEffect, useState } from 'react';
import { enqueueEdit } from '@/store/enqueueEdit';
import type { RecordReminder } from '../groupReminders';

/** A completed row moves at once, so a double tap would complete a second refill. */
const DOUBLE_TAP_WINDOW_MS = 500;

interface ReminderCompletion {
  isToggleDisabled: boolean;
  /** Describes the latest completion while it can be undone. */
  confirmation: { message: string; undoCompletion: () => void } | null;
  /** A derived reminder with no repeat, waiting for the user to give its next date. */
  awaitingDateReminderId: string | null;
  toggleReminder: (reminder: RecordReminder) => void;
  completeReminder: (reminder: RecordReminder, nextDueOn?: string) => void;
  cancelCompletion: () => void;
  dismissConfirmation: () => void;
}

export function useReminderCompletion(): ReminderCompletion {
  const [isToggleDisabled, setIsToggleDisabled] = useState(false);
  const [confirmation, setConfirmation] = useState<ReminderCompletion['confirmation']>(null);
  const [awaitingDateReminderId, setAwaitingDateReminderId] = useState<string | null>(null);

  useEffect(() => {
    if (isToggleDisabled) {
      const timer = setTimeout(() => setIsToggleDisabled(false), DOUBLE_TAP_WINDOW_MS);
      return () => clearTimeout(timer);
    }
  }, [isToggleDisabled]);

  function reopenReminder({ record, id, dueOn }: RecordReminder): void {
    void enqueueEdit(record.id, { type: 'reopenReminder', reminderId: id, dueOn });
    setIsToggleDisabled(true);
    setConfirmation(null);
  }

  function completeReminder(reminder: RecordReminder, nextDueOn?: string): void {
    const { record, id, title, dueOn } = reminder;
    const next = completeOccurrence(reminder, { dueOn, nextDueOn });
    void enqueueEdit(record.id, { type: 'completeReminder', reminderId: id, dueOn, nextDueOn });
    setIsToggleDisabled(true);
    setAwaitingDateReminderId(null);
    setConfirmation({
      message: next.done
        ? `“${title}” is done.`
        : `“${title}” is done. Next: ${formatDate(next.dueOn)}.`,
      undoCompletion: () => reopenReminder(reminder),
    });
  }

  function toggleReminder(reminder: RecordReminder): void {
    if (reminder.done) {
      reopenReminder(reminder);
    } else if (reminder.isDerived && reminder.repeat === 'none') {
      setAwaitingDateReminderId(reminder.id);
    } else {
      completeReminder(reminder);
    }
  }

  return {
    isToggleDisabled,
    confirmation,
    awaitingDateReminderId,
    toggleReminder,
    completeReminder,
    cancelCompletion: () => setAwaitingDateReminderId(null),
    dismissConfirmation: () => setConfirmation(null),
  };
}
