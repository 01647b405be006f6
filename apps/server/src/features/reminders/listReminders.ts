import { canReadReminder } from '@kinrelay/shared/reminders/reminderPermissions';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import { eq, sql } from 'drizzle-orm';
import {
  buildJsonObject,
  mergeDecryptedContent,
  selectJsonRows,
  type RowsOf,
} from '../../database/jsonRows';
import type { KeyRing } from '../../services/encryption/KeyRing';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { reminders } from './tables';

export const REMINDER_ROWS = selectJsonRows({
  columns: {
    content: reminders.content,
    isSensitive: reminders.isSensitive,
    columns: buildJsonObject({
      id: reminders.id,
      type: reminders.type,
      dueAt: reminders.dueAt,
      repeat: reminders.repeat,
      linkedId: reminders.linkedId,
      scope: reminders.scope,
      done: reminders.done,
    }),
  },
  orderBy: [reminders.dueAt, reminders.id],
  addSource: (select) =>
    select.from(reminders).where(eq(reminders.recordId, sql.placeholder('recordId'))),
});

export function listReminders(
  keyRing: KeyRing,
  { permissions }: RecordAccess,
  rows: RowsOf<typeof REMINDER_ROWS>
): Reminder[] {
  return rows
    .filter(({ columns: { scope }, isSensitive }) =>
      canReadReminder(permissions, { scope, isSensitive })
    )
    .map((row) => mergeDecryptedContent(keyRing, row));
}
