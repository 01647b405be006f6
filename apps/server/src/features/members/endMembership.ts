import type { TransactionContext } from '../../database/runInTransaction';
import type { AuditEventInput } from '../audit/insertAuditEvent';
import { cancelSuccessorRules } from '../handoff/successorRules';
import { deleteWrappedKey } from '../keys/wrappedKeyQueries';
import { auditMemberEvent } from './circleEvents';
import { updateMemberRow, type LockedMember } from './memberQueries';

/** The common part of revoking, leaving, declining and reaching the end date. */
export async function endMembership(
  context: TransactionContext,
  member: LockedMember,
  event: Pick<AuditEventInput, 'actor' | 'action'>
): Promise<void> {
  await updateMemberRow(context, member, { state: 'revoked' });
  if (member.role === 'successor') {
    await cancelSuccessorRules(context, member.id);
  }
  if (member.userId) {
    await deleteWrappedKey(context, member.recordId, member.userId);
  }
  await auditMemberEvent(context, member, event);
}

/** Returns the paragraph for an owner who did not end the membership themselves. */
export function describeMembershipEnd({ role, record }: LockedMember): string {
  return role === 'successor'
    ? `They will not receive the record in a hand-off. Check that ${record.name} has another successor.`
    : 'They cannot open the record. There is nothing you need to do.';
}
