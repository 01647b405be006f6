import { DRILL_ITEMS, type DrillItem } from '@kinrelay/shared/drills/drillSchemas';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError } from '../../http/errors';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import { enqueueNotification } from '../notifications/enqueueNotification';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { lockOwnDrill } from './drillQueries';
import { drills } from './tables';

/** Stores the answers, also after the preview has closed. Only the first answers count. */
export async function completeDrill(
  dependencies: Dependencies,
  access: RecordAccess,
  drillId: string,
  answers: DrillItem[]
): Promise<void> {
  const { recordId, ownerId, caller } = access;
  const foundItems = [...new Set(answers)];

  await runInTransaction(dependencies, async (context) => {
    const drill = await lockOwnDrill(context, access, drillId);
    if (!drill.openedAt) {
      throw new ConflictError('drill_closed', `drillId ${drillId} was never opened`);
    }
    if (drill.completedAt) {
      return;
    }

    await context.database
      .update(drills)
      .set({ completedAt: context.now, foundItems, confirmedItems: foundItems.length })
      .where(eq(drills.id, drillId));
    await insertAuditEvent(context, {
      recordId,
      actor: caller,
      action: 'drill.completed',
      target: drillId,
    });
    await enqueueNotification(context, {
      recipient: { userId: ownerId },
      recordId,
      category: 'circle',
      kind: 'drill_completed',
      title: `${caller.displayName} completed the drill`,
      paragraphs: [`They found ${foundItems.length} of the ${DRILL_ITEMS.length} items.`],
      linkPath: `records/${recordId}/drill`,
    });
  });
}
