import { getDueAt, getNextDueOn } from './reminderSchedule';
import type { Completion, Occurrence, Reminder, ReminderFields } from './reminderSchemas';

// The server and the phone's edit queue both apply these, so an offline edit shows its real result.

function withDueAt(reminder: Omit<Reminder, 'dueAt'>): Reminder {
  return { ...reminder, dueAt: getDueAt(reminder) };
}

export function initializeReminder(id: string, fields: ReminderFields, timeZone: string): Reminder {
  return withDueAt({
    ...fields,
    id,
    timeZone,
    anchorOn: fields.dueOn,
    isDerived: false,
    done: false,
    completedDueOn: null,
  });
}

/** A new date reopens the reminder. A new date or repeat also moves its anchor. */
export function applyReminderFields(
  reminder: Reminder,
  fields: Partial<ReminderFields & Pick<Reminder, 'timeZone'>>
): Reminder {
  const changed = withDueAt({ ...reminder, ...fields });
  if (changed.dueOn !== reminder.dueOn) {
    return { ...changed, anchorOn: changed.dueOn, done: false, completedDueOn: null };
  }
  return changed.repeat === reminder.repeat ? changed : { ...changed, anchorOn: changed.dueOn };
}

/** Returns `reminder` itself when `dueOn` is no longer its open occurrence. */
export function completeOccurrence(reminder: Reminder, completion: Completion): Reminder {
  if (reminder.done || reminder.dueOn !== completion.dueOn) {
    return reminder;
  }
  const nextDueOn = getNextDueOn(reminder) ?? completion.nextDueOn;
  return withDueAt({
    ...reminder,
    dueOn: nextDueOn ?? reminder.dueOn,
    done: !nextDueOn,
    completedDueOn: reminder.dueOn,
  });
}

/** Returns `reminder` itself unless `dueOn` is its latest completed occurrence. */
export function reopenOccurrence(reminder: Reminder, { dueOn }: Occurrence): Reminder {
  return reminder.completedDueOn === dueOn
    ? withDueAt({ ...reminder, dueOn, done: false, completedDueOn: null })
    : reminder;
}
