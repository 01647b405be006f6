import { formatDueDate } from '@kinrelay/shared/reminders/formatReminders';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { handoffRules } from '../handoff/tables';
import { isMemberActive } from '../members/isMemberActive';
import { members } from '../members/tables';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import { decodeReminder } from './reminderRows';
import { reminders, type ReminderRow } from './tables';

const STAGE_PHRASES = { reminder_upcoming: 'coming up', reminder_due: 'due' };

async function listReleasedSuccessorIds(
  { database, now }: TransactionContext,
  recordId: string
): Promise<string[]> {
  const successors = await database
    .selectDistinct({ userId: members.userId })
    .from(members)
    .innerJoin(handoffRules, eq(handoffRules.memberId, members.id))
    .where(
      and(
        eq(members.recordId, recordId),
        eq(members.role, 'successor'),
        isMemberActive(now),
        eq(handoffRules.state, 'released')
      )
    );
  return successors.flatMap(({ userId }) => userId ?? []);
}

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
  for (const userId of new Set([ownerId, ...(await listReleasedSuccessorIds(context, recordId))])) {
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
  const { database, clock, logger } = dependencies;
  const records = await database
    .selectDistinct({ recordId: reminders.recordId })
    .from(reminders)
    .where(lte(reminders.nextNoticeAt, clock.now()));
  for (const { recordId } of records) {
    try {
      await runInTransaction(dependencies, (context) => sendRecordNotices(context, recordId));
    } catch (error) {
      logger.error({ err: error, recordId }, 'Reminder notices failed');
    }
  }
}
