import { addMilliseconds, DAY_MS, HOUR_MS } from '@kinrelay/shared/common/dates';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/Job';
import { processEachRow } from '../../jobs/processEachRow';
import { subscriptions } from '../billing/tables';
import { isActiveSuccessor } from '../members/memberConditions';
import { members } from '../members/tables';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import { careRecords } from '../records/tables';
import { drillReminders, drills } from './tables';

const DRILL_INTERVAL_MS = 365 * DAY_MS;
const NEW_RECORD_DELAY_MS = 30 * DAY_MS;

async function sendDrillReminder(context: TransactionContext, recordId: string): Promise<void> {
  const { database, now } = context;
  const { rowCount } = await database
    .insert(drillReminders)
    .values({ recordId, sentAt: now })
    .onConflictDoUpdate({
      target: drillReminders.recordId,
      set: { sentAt: now },
      setWhere: lte(drillReminders.sentAt, addMilliseconds(now, -DRILL_INTERVAL_MS)),
    });
  if (rowCount === 0) {
    return;
  }

  const { name, ownerId } = await getRecordHeader(context, recordId);
  await enqueueNotification(context, {
    recipient: { userId: ownerId },
    recordId,
    category: 'reminder',
    kind: 'drill_due',
    title: `Time for the yearly drill for ${name}`,
    paragraphs: ['Ask a successor to find five key items, and see whether anything is missing.'],
    linkPath: `records/${recordId}/drill`,
  });
}

/** Reminds the owner of each Guardian record that has had no drill and no reminder for a year. */
async function sendDrillReminders(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const yearAgo = addMilliseconds(now, -DRILL_INTERVAL_MS);
  const records = await database
    .selectDistinct({ id: careRecords.id })
    .from(careRecords)
    .innerJoin(subscriptions, eq(subscriptions.ownerId, careRecords.ownerId))
    .innerJoin(members, and(eq(members.recordId, careRecords.id), isActiveSuccessor(now)))
    .leftJoin(drills, and(eq(drills.recordId, careRecords.id), gt(drills.completedAt, yearAgo)))
    .leftJoin(
      drillReminders,
      and(eq(drillReminders.recordId, careRecords.id), gt(drillReminders.sentAt, yearAgo))
    )
    .where(
      and(
        eq(subscriptions.plan, 'guardian'),
        gt(subscriptions.expiresAt, now),
        lte(careRecords.createdAt, addMilliseconds(now, -NEW_RECORD_DELAY_MS)),
        isNull(drills.id),
        isNull(drillReminders.recordId)
      )
    );
  await processEachRow(dependencies, records, (context, { id }) => sendDrillReminder(context, id));
}

export const DRILL_JOBS: Job[] = [
  { name: 'send_drill_reminders', intervalMs: HOUR_MS, run: sendDrillReminders },
];
