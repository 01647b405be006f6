import type { TransactionContext } from '../../database/runInTransaction';
import { activateSuccessorRules } from '../handoff/successorRules';
import { updateMemberRow, type LockedMember } from './memberQueries';

export async function activateMember(
  context: TransactionContext,
  invitedMember: LockedMember,
  { userId, displayName }: { userId: string; displayName: string }
): Promise<LockedMember> {
  const member = await updateMemberRow(context, invitedMember, {
    state: 'active',
    userId,
    confirmedAt: context.now,
  });
  if (member.role === 'successor') {
    await activateSuccessorRules(context, member.id);
  }
  return { ...member, name: displayName };
}
