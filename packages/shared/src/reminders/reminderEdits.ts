/* eslint-disable -- PLACEHOLDER */
import type { EditRequest } from '../sync/editRequest';
import type { Reminder } from './reminderSchemas';

/** Every variant has `reminderId`. */
export type ReminderEdit = { type: 'completeReminder'; reminderId: string };

export function applyReminderEdits(reminders: Reminder[], edits: ReminderEdit[]): Reminder[] {
  return reminders;
}

export function getReminderEditRequest(recordId: string, edit: ReminderEdit): EditRequest {
  throw new Error('Not implemented');
}

/** Returns the sentence that the sync screen shows, including any text that the user typed. */
export function describeReminderEdit(edit: ReminderEdit, reminders: Reminder[]): string {
  return '';
}
