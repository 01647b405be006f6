import { addMilliseconds, DAY_MS, formatZonedDateTime } from '@kinrelay/shared/common/dates';
import { ACCOUNT_DELETION_DELAY_DAYS } from '@kinrelay/shared/settings/settingsSchemas';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import type { Caller } from '../auth/authenticateSession';
import { users } from '../auth/tables';
import { recordCheckIn } from '../handoff/checkIns/recordCheckIn';
import { resumeOwnerRules } from '../handoff/resumeOwnerRules';
import { listActiveMemberUsers } from '../members/listActiveMemberUsers';
import { members } from '../members/tables';
import { enqueueNotification } from '../notifications/enqueueNotification';
import type { NotificationContent } from '../notifications/tables';
import { getRecordHeader } from '../records/getRecordHeader';
import { markRecordChanged } from '../records/markRecordChanged';
import { careRecords } from '../records/tables';

/** Audits the event on each of the caller's records and tells each record's successors. */
async function announceToSuccessors(
  context: TransactionContext,
  caller: Caller,
  event: 'requested' | 'cancelled',
  createContent: (recordName: string) => NotificationContent
): Promise<void> {
  const records = await context.database
    .select({ id: careRecords.id })
    .from(careRecords)
    .where(eq(careRecords.ownerId, caller.userId))
    .orderBy(careRecords.id);
  for (const { id: recordId } of records) {
    await markRecordChanged(context, recordId);
    await insertAuditEvent(context, {
      recordId,
      actor: caller,
      action: `account_deletion.${event}`,
      target: caller.userId,
    });
    const { name } = await getRecordHeader(context, recordId);
    const successors = await listActiveMemberUsers(
      context,
      recordId,
      eq(members.role, 'successor')
    );
    for (const successor of successors) {
      await enqueueNotification(context, {
        recipient: { userId: successor.id },
        recordId,
        category: 'handoff',
        kind: `owner_deletion_${event}`,
        linkPath: `records/${recordId}`,
        ...createContent(name),
      });
    }
  }
}

/** Schedules the deletion, and counts as a check-in. A repeated request keeps the first date. */
export async function requestAccountDeletion(
  dependencies: Dependencies,
  caller: Caller
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const deletionDueAt = addMilliseconds(context.now, ACCOUNT_DELETION_DELAY_DAYS * DAY_MS);
    const [user] = await context.database
      .update(users)
      .set({ deletionDueAt })
      .where(and(eq(users.id, caller.userId), isNull(users.deletionDueAt)))
      .returning({ timeZone: users.timeZone });
    if (!user) {
      return;
    }

    await recordCheckIn(context, caller.userId, caller);
    const deadline = formatZonedDateTime(deletionDueAt, user.timeZone);
    await announceToSuccessors(context, caller, 'requested', (recordName) => ({
      title: `${caller.displayName} is deleting ${recordName}’s record`,
      paragraphs: [
        `The record and its documents will be deleted on ${deadline}.`,
        `If this is a surprise, talk to ${caller.displayName}. If you cannot reach them, request emergency access before then. The deletion waits while a successor is asking for the record or has been given it.`,
      ],
    }));
    await enqueueNotification(context, {
      recipient: { userId: caller.userId },
      category: 'security',
      kind: 'account_deletion_requested',
      title: 'Your account will be deleted',
      paragraphs: [
        `Your account, your records and their documents will be deleted on ${deadline}. You can cancel in Settings until then.`,
        'The deletion waits while a successor has been given one of your records. To let it go ahead, open Hand-off and choose “End access”.',
      ],
      linkPath: 'delete-account',
    });
  });
}

export async function cancelAccountDeletion(
  dependencies: Dependencies,
  caller: Caller
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const { rowCount } = await context.database
      .update(users)
      .set({ deletionDueAt: null })
      .where(and(eq(users.id, caller.userId), isNotNull(users.deletionDueAt)));
    if (rowCount === 0) {
      return;
    }

    await resumeOwnerRules(context, caller.userId);
    await announceToSuccessors(context, caller, 'cancelled', (recordName) => ({
      title: `${recordName}’s record will be kept`,
      paragraphs: [
        `${caller.displayName} cancelled the deletion. There is nothing you need to do.`,
      ],
    }));
  });
}
