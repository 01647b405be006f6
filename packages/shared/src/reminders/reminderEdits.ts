import type { EditRequest } from '../sync/editRequest';
import { formatReminderSummary } from './formatReminders';
import type {
  Completion,
  Occurrence,
  Reminder,
  ReminderChanges,
  ReminderFields,
} from './reminderSchemas';
import {
  applyReminderFields,
  completeOccurrence,
  initializeReminder,
  reopenOccurrence,
} from './reminderTransitions';

export type ReminderEdit = { reminderId: string } & (
  | { type: 'createReminder'; fields: ReminderFields; timeZone: string }
  | ({ type: 'updateReminder' } & ReminderChanges)
  | ({ type: 'completeReminder' } & Completion)
  | ({ type: 'reopenReminder' } & Occurrence)
  | { type: 'deleteReminder' }
);

function applyReminderEdit(
  reminder: Reminder | undefined,
  edit: ReminderEdit
): Reminder | undefined {
  switch (edit.type) {
    case 'createReminder':
      // After a lost response, the snapshot may already hold a reminder whose creation is queued.
      return reminder ?? initializeReminder(edit.reminderId, edit.fields, edit.timeZone);
    case 'updateReminder':
      return reminder && applyReminderFields(reminder, edit.fields);
    case 'completeReminder':
      return reminder && completeOccurrence(reminder, edit);
    case 'reopenReminder':
      return reminder && reopenOccurrence(reminder, edit);
    case 'deleteReminder':
      return undefined;
  }
}

export function applyReminderEdits(reminders: Reminder[], edits: ReminderEdit[]): Reminder[] {
  if (edits.length === 0) {
    return reminders;
  }
  const reminderById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  for (const edit of edits) {
    const reminder = applyReminderEdit(reminderById.get(edit.reminderId), edit);
    if (reminder) {
      reminderById.set(edit.reminderId, reminder);
    } else {
      reminderById.delete(edit.reminderId);
    }
  }
  return [...reminderById.values()];
}

export function getReminderEditRequest(recordId: string, edit: ReminderEdit): EditRequest {
  const { type, reminderId, ...data } = edit;
  const listUrl = `/records/${recordId}/reminders`;
  const url = `${listUrl}/${reminderId}`;
  switch (edit.type) {
    case 'createReminder':
      return { method: 'POST', url: listUrl, data: { ...edit.fields, id: reminderId } };
    case 'updateReminder':
      return { method: 'PATCH', url, data };
    case 'completeReminder':
      return { method: 'POST', url: `${url}/complete`, data };
    case 'reopenReminder':
      return { method: 'POST', url: `${url}/reopen`, data };
    case 'deleteReminder':
      return { method: 'DELETE', url };
  }
}

/** Returns the sentence that the sync screen shows, including any text that the user typed. */
export function describeReminderEdit(edit: ReminderEdit, reminders: Reminder[]): string {
  const reminder = reminders.find(({ id }) => id === edit.reminderId);
  const title = reminder?.title ?? ('fields' in edit ? edit.fields.title : undefined);
  const name = title ? `the reminder “${title}”` : 'a reminder';
  switch (edit.type) {
    case 'createReminder':
      return `Add the reminder ${formatReminderSummary(edit.fields)}`;
    case 'updateReminder':
      return reminder
        ? `Change a reminder to ${formatReminderSummary({ ...reminder, ...edit.fields })}`
        : `Change ${name}`;
    case 'completeReminder':
      return `Mark ${name} as done`;
    case 'reopenReminder':
      return `Mark ${name} as not done`;
    case 'deleteReminder':
      return `Delete ${name}`;
  }
}
