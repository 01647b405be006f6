import type { MemberAccess } from '@kinrelay/shared/members/memberSchemas';
import { isEntitledToRecordKey } from '@kinrelay/shared/members/memberStatus';
import { ROLE_EXPLANATIONS } from '@kinrelay/shared/members/roles';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../auth/authenticateSession';
import {
  activateSuccessorRules,
  cancelSuccessorRules,
  createSuccessorRules,
} from '../handoff/successorRules';
import { deleteWrappedKey } from '../keys/wrappedKeyQueries';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { auditMemberEvent, notifyMember, notifyOwner } from './circleEvents';
import { lockMember, updateMemberRow, type LockedMember } from './memberQueries';
import { toAccessColumns } from './toAccessColumns';

async function updateSuccessorRules(
  context: TransactionContext,
  previousMember: LockedMember,
  member: LockedMember
): Promise<void> {
  if (previousMember.role === 'successor') {
    await cancelSuccessorRules(context, member.id);
  }
  if (member.role === 'successor') {
    await createSuccessorRules(context, member.id);
    if (member.state === 'active') {
      await activateSuccessorRules(context, member.id);
    }
  }
}

async function reportRoleChange(
  context: TransactionContext,
  owner: Caller,
  member: LockedMember
): Promise<void> {
  const { name, role, record } = member;
  await auditMemberEvent(context, member, {
    actor: owner,
    action: 'member.role_changed',
    targetLabel: `${name} a ${role}`,
  });
  await notifyOwner(context, member, {
    kind: 'member_role_changed',
    title: `${name} is now a ${role} in ${record.name}’s circle`,
    paragraphs: ['If you did not make this change, undo it in the circle and check your devices.'],
  });
  if (member.state === 'active') {
    await notifyMember(context, member, {
      kind: 'member_role_changed',
      title: `${record.ownerName} made you a ${role} in ${record.name}’s circle`,
      paragraphs: [ROLE_EXPLANATIONS[role]],
      linkPath: `records/${record.id}/circle`,
    });
  }
}

/** Replaces the member's role, grants, sensitive access and end date. */
export async function updateMember(
  dependencies: Dependencies,
  { recordId, caller }: RecordAccess,
  memberId: string,
  access: MemberAccess
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const previousMember = await lockMember(context, recordId, memberId);
    const accessColumns = toAccessColumns(access, previousMember.grants, context.now);
    const member = await updateMemberRow(context, previousMember, accessColumns);
    if (member.userId && !isEntitledToRecordKey(member)) {
      await deleteWrappedKey(context, recordId, member.userId);
    }

    if (member.role === previousMember.role) {
      await auditMemberEvent(context, member, { actor: caller, action: 'member.access_changed' });
    } else {
      await updateSuccessorRules(context, previousMember, member);
      await reportRoleChange(context, caller, member);
    }
  });
}
