import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import { REVIEW_INTERVAL_DAYS } from '@kinrelay/shared/records/warnings';
import { eq, lte, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { processEachRow } from '../../jobs/processEachRow';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import { careRecords } from '../records/tables';
import { reviewPrompts } from './tables';

/** Prompts an owner `REVIEW_INTERVAL_DAYS` after the record's creation, last review or last prompt. */
export async function promptReviews(dependencies: Dependencies): Promise<void> {
  const cutoff = addMilliseconds(dependencies.clock.now(), -REVIEW_INTERVAL_DAYS * DAY_MS);
  const dueRecords = await dependencies.database
    .select({ id: careRecords.id })
    .from(careRecords)
    .leftJoin(reviewPrompts, eq(reviewPrompts.recordId, careRecords.id))
    .where(
      sql`GREATEST(${careRecords.createdAt}, ${careRecords.reviewedAt}, ${reviewPrompts.promptedAt}) <= ${cutoff}`
    );

  await processEachRow(dependencies, dueRecords, async (context, { id: recordId }) => {
    const { rowCount } = await context.database
      .insert(reviewPrompts)
      .values({ recordId, promptedAt: context.now })
      .onConflictDoUpdate({
        target: reviewPrompts.recordId,
        set: { promptedAt: context.now },
        setWhere: lte(reviewPrompts.promptedAt, cutoff),
      });
    if (rowCount === 0) {
      return;
    }
    const { name, ownerId } = await getRecordHeader(context, recordId);
    await enqueueNotification(context, {
      recipient: { userId: ownerId },
      recordId,
      category: 'reminder',
      kind: 'review_due',
      title: `Is ${name}’s record still up to date?`,
      paragraphs: [
        'Twice a year, take five minutes to read through the essentials. The date of your review is printed on the emergency sheet.',
      ],
      linkPath: `records/${recordId}/review`,
    });
  });
}
