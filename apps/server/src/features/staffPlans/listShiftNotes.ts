import type { ShiftNotePage } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { and, desc, eq, lt } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { auditRecordRead } from '../audit/auditRecordRead';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { getStaffPlan } from './listStaffPlans';
import { shiftNotes } from './tables';

const PAGE_SIZE = 30;

/** Returns the newest notes that are older than `cursor`. */
export function listShiftNotes(
  dependencies: Dependencies,
  access: RecordAccess,
  planId: string,
  cursor?: number
): Promise<ShiftNotePage> {
  return runInTransaction(dependencies, async (context) => {
    const plan = await getStaffPlan(context, access, planId);
    const rows = await context.database
      .select()
      .from(shiftNotes)
      .where(
        and(eq(shiftNotes.planId, planId), cursor ? lt(shiftNotes.sequence, cursor) : undefined)
      )
      .orderBy(desc(shiftNotes.sequence))
      .limit(PAGE_SIZE + 1);
    if (access.permissions.role !== 'owner' && rows.length > 0) {
      await auditRecordRead(context, access, {
        action: 'shift_note.viewed',
        target: planId,
        targetLabel: plan.fields.title,
        verbPhrase: 'read shift notes in',
      });
    }

    const pageRows = rows.slice(0, PAGE_SIZE);
    return {
      notes: pageRows.map((row) => ({
        id: row.id,
        createdAt: row.createdAt.toISOString(),
        ...context.keyRing.decrypt(row),
      })),
      nextCursor: rows.length > PAGE_SIZE ? (pageRows.at(-1)?.sequence ?? null) : null,
    };
  });
}
