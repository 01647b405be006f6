/* eslint-disable -- PLACEHOLDER */
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import type { Dependencies } from '../../dependencies';
import type { RecordAccess } from '../records/resolveRecordAccess';

export async function listReminders(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<Reminder[]> {
  return [];
}
