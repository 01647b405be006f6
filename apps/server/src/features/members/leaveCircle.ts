import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import type { AuditEventInput } from '../audit/insertAuditEvent';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { notifyOwner } from './circleEvents';
import { describeMembershipEnd, endMembership } from './endMembership';
import { lockOwnMembership } from './lockOwnMembership';
import type { LockedMember } from './memberQueries';

/** Ends a membership by the member's own choice, and notifies the owner. */
export async function endOwnMembership(
  context: TransactionContext,
  member: LockedMember,
  event: Pick<AuditEventInput, 'actor' | 'action'>
): Promise<void> {
  await endMembership(context, member, event);
  await notifyOwner(context, member, {
    category: member.role === 'successor' ? 'handoff' : 'circle',
    kind: event.action.replace('.', '_'),
    title: `${member.name} left ${member.record.name}’s circle`,
    paragraphs: [describeMembershipEnd(member)],
  });
}

export async function leaveCircle(dependencies: Dependencies, access: RecordAccess): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const member = await lockOwnMembership(context, access);
    await endOwnMembership(context, member, { actor: access.caller, action: 'member.left' });
  });
}
