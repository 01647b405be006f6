import { isEntitledToRecordKey, isInvitationExpired } from '@kinrelay/shared/members/memberStatus';
import { and, eq } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError, NotFoundError } from '../../http/errors';
import type { Caller } from '../auth/authenticateSession';
import { activateMember } from './activateMember';
import { auditMemberEvent, notifyOwner } from './circleEvents';
import { describeMembershipEnd, endMembership } from './endMembership';
import { isMemberCurrent } from './memberConditions';
import { findMembers, lockMatchingMember, type LockedMember } from './memberQueries';
import { members } from './tables';

async function lockInvitation(
  context: TransactionContext,
  caller: Caller,
  invitationId: string
): Promise<LockedMember> {
  const condition = and(
    eq(members.id, invitationId),
    eq(members.email, caller.email),
    isMemberCurrent(context.now)
  );
  const [invitation] = await findMembers(context, condition);
  const member = invitation && (await lockMatchingMember(context, invitation.recordId, condition));
  if (!member) {
    throw new NotFoundError(
      'invitation_not_found',
      `invitationId ${invitationId} is withdrawn or not addressed to the caller`
    );
  }
  return member;
}

/** Repeating the request after a lost response succeeds and has no further effect. */
export async function acceptInvitation(
  dependencies: Dependencies,
  caller: Caller,
  invitationId: string
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const invitation = await lockInvitation(context, caller, invitationId);
    if (invitation.state === 'active') {
      return;
    }
    if (isInvitationExpired(invitation.invitedAt, context.now)) {
      throw new ConflictError('invitation_expired', `invitationId ${invitationId} has expired`);
    }

    const member = await activateMember(context, invitation, caller);
    await auditMemberEvent(context, member, { actor: caller, action: 'member.accepted' });
    await notifyOwner(context, member, {
      kind: 'member_accepted',
      title: `${member.name} joined ${member.record.name}’s circle as a ${member.role}`,
      paragraphs: [
        isEntitledToRecordKey(member)
          ? 'Opening Kinrelay on your phone prepares their key to the protected numbers. It happens by itself.'
          : 'They can now open the parts that you shared.',
      ],
    });
  });
}

export async function declineInvitation(
  dependencies: Dependencies,
  caller: Caller,
  invitationId: string
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const member = await lockInvitation(context, caller, invitationId);
    if (member.state === 'active') {
      throw new ConflictError('invitation_accepted', `invitationId ${invitationId} was accepted`);
    }
    await endMembership(context, member, { actor: caller, action: 'member.declined' });
    await notifyOwner(context, member, {
      kind: 'member_declined',
      title: `${member.name} declined to join ${member.record.name}’s circle`,
      paragraphs: [describeMembershipEnd(member)],
    });
  });
}
