import { canAddShiftNote } from '@kinrelay/shared/staffPlans/assignments';
import type { AddShiftNoteRequest } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { eq } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import { markRecordChanged } from '../records/markRecordChanged';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { auditStaffPlanEvent } from './auditStaffPlanEvent';
import { getStaffPlan } from './listStaffPlans';
import { shiftNotes } from './tables';

async function assertRepeatedNote(
  { database, keyRing }: TransactionContext,
  planId: string,
  { id, text }: AddShiftNoteRequest
): Promise<void> {
  const [note] = await database.select().from(shiftNotes).where(eq(shiftNotes.id, id));
  if (note?.planId !== planId || keyRing.decrypt(note).text !== text) {
    throw new ConflictError('id_already_used', `id ${id} belongs to a different shift note`);
  }
}

/** No route edits or deletes a note. Repeating a request whose response was lost is a no-op. */
export async function addShiftNote(
  dependencies: Dependencies,
  access: RecordAccess,
  planId: string,
  { id, text }: AddShiftNoteRequest
): Promise<void> {
  const { recordId, ownerId, caller, permissions } = access;
  await runInTransaction(dependencies, async (context) => {
    await markRecordChanged(context, recordId);
    const plan = await getStaffPlan(context, access, planId);
    if (!canAddShiftNote(permissions, plan)) {
      throw new ForbiddenError('access_denied', `planId ${planId} is not assigned to the caller`);
    }
    const content = context.keyRing.encrypt(id, { text, authorName: caller.displayName });
    const { rowCount } = await context.database
      .insert(shiftNotes)
      .values({ id, planId, content, createdAt: context.now })
      .onConflictDoNothing();
    if (rowCount === 0) {
      await assertRepeatedNote(context, planId, { id, text });
      return;
    }

    await auditStaffPlanEvent(context, access, 'shift_note.created', plan);
    if (caller.userId !== ownerId) {
      const { name } = await getRecordHeader(context, recordId);
      await enqueueNotification(context, {
        recipient: { userId: ownerId },
        recordId,
        category: 'change',
        kind: 'shift_note_added',
        title: `${caller.displayName} added a shift note for ${name}`,
        paragraphs: ['Open Kinrelay to read it.'],
        linkPath: `records/${recordId}/staff-plans/${planId}/notes`,
        digestKey: `shift_note:${planId}:${caller.userId}`,
      });
    }
  });
}
