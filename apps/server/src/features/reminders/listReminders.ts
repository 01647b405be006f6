import { canReadReminder } from '@kinrelay/shared/reminders/reminderPermissions';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import { eq, sql } from 'drizzle-orm';
import { decryptJsonRow, selectJsonRows, type RowsOf } from '../../database/jsonRows';
import type { KeyRing } from '../../services/encryption/KeyRing';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { reminders } from './tables';

export const REMINDER_ROWS = selectJsonRows({
  columns: {
    id: reminders.id,
    type: reminders.type,
    dueAt: reminders.dueAt,
    repeat: reminders.repeat,
    linkedId: reminders.linkedId,
    scope: reminders.scope,
    isSensitive: reminders.isSensitive,
    done: reminders.done,
    content: reminders.content,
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
    .filter((row) => canReadReminder(permissions, row))
    .map(({ isSensitive, content, ...columns }) => ({
      ...columns,
      ...decryptJsonRow(keyRing, { id: columns.id, content }),
    }));
}
