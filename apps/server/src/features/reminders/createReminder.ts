import {
  MAX_REMINDER_COUNT,
  type CreateReminderRequest,
} from '@kinrelay/shared/reminders/reminderSchemas';
import { initializeReminder } from '@kinrelay/shared/reminders/reminderTransitions';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { ConflictError } from '../../http/errors';
import { getRecordHeader } from '../records/getRecordHeader';
import { assertPlanActive, type RecordAccess } from '../records/resolveRecordAccess';
import { assertCanWriteReminder, classifyLink } from './reminderAccess';
import { insertReminderRow } from './reminderRows';
import { auditReminder } from './saveReminder';
import { reminders } from './tables';

export async function createReminder(
  context: TransactionContext,
  access: RecordAccess,
  { id, ...fields }: CreateReminderRequest
): Promise<void> {
  const { recordId } = access;
  const { scope, isSensitive } = await classifyLink(context, access, fields);
  assertCanWriteReminder(access, { scope, isSensitive });
  assertPlanActive(access);
  const reminderCount = await context.database.$count(reminders, eq(reminders.recordId, recordId));
  if (reminderCount >= MAX_REMINDER_COUNT) {
    throw new ConflictError(
      'reminder_limit_reached',
      `reminderCount ${reminderCount} has reached MAX_REMINDER_COUNT ${MAX_REMINDER_COUNT}`
    );
  }

  const { timeZone } = await getRecordHeader(context, recordId);
  const reminder = initializeReminder(id, { ...fields, scope }, timeZone);
  await insertReminderRow(context, recordId, reminder, { isSensitive });
  await auditReminder(context, access, 'reminder.created', reminder);
}
