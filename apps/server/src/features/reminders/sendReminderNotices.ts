import { formatDueDate } from '@kinrelay/shared/reminders/formatReminders';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { processEachRow } from '../../jobs/processEachRow';
import { isMemberReleased } from '../handoff/isMemberReleased';
import { listActiveMemberUsers } from '../members/listActiveMemberUsers';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import { decodeReminder } from './reminderRows';
import { reminders, type ReminderRow } from './tables';

const STAGE_PHRASES = { reminder_upcoming: 'coming up', reminder_due: 'due' };

/** One notice covers all of `rows`. It gives their dates only, because a title is a health detail. */
async function notifyRecipients(
  context: TransactionContext,
  recordId: string,
  kind: keyof typeof STAGE_PHRASES,
  rows: ReminderRow[]
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const { name, ownerId } = await getRecordHeader(context, recordId);
  const dueDates = new Set(rows.map((row) => formatDueDate(decodeReminder(context.keyRing, row))));
  const subject =
    rows.length === 1 ? `A reminder for ${name} is` : `${rows.length} reminders for ${name} are`;
  const successors = await listActiveMemberUsers(context, recordId, isMemberReleased());
  for (const userId of [ownerId, ...successors.map(({ id }) => id)]) {
    await enqueueNotification(context, {
      recipient: { userId },
      recordId,
      category: 'reminder',
      kind,
      title: `${subject} ${STAGE_PHRASES[kind]}`,
      paragraphs: [
        `Due ${[...dueDates].join('; ')}.`,
        'The details are under Reminders in Kinrelay.',
      ],
      linkPath: `records/${recordId}/reminders`,
    });
  }
}

async function sendRecordNotices(context: TransactionContext, recordId: string): Promise<void> {
  const { database, now } = context;
  const rows = await database
    .select()
    .from(reminders)
    .where(and(eq(reminders.recordId, recordId), lte(reminders.nextNoticeAt, now)))
    .orderBy(reminders.dueAt)
    .for('update', { skipLocked: true });
  const reminderIds = rows.map((row) => row.id);
  await database
    .update(reminders)
    .set({ nextNoticeAt: sql`CASE WHEN ${reminders.dueAt} > ${now} THEN ${reminders.dueAt} END` })
    .where(inArray(reminders.id, reminderIds));

  const upcomingRows = rows.filter((row) => row.dueAt > now);
  const dueRows = rows.filter((row) => row.dueAt <= now);
  await notifyRecipients(context, recordId, 'reminder_upcoming', upcomingRows);
  await notifyRecipients(context, recordId, 'reminder_due', dueRows);
}

export async function sendReminderNotices(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const records = await database
    .selectDistinct({ id: reminders.recordId })
    .from(reminders)
    .where(lte(reminders.nextNoticeAt, clock.now()));
  await processEachRow(dependencies, records, (context, { id }) => sendRecordNotices(context, id));
}
