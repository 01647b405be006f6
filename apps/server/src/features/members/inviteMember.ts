import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import type { InviteMemberRequest } from '@kinrelay/shared/members/memberSchemas';
import { ROLE_EXPLANATIONS } from '@kinrelay/shared/members/roles';
import { and, count, eq, gt, ne } from 'drizzle-orm';
import { getOnlyRow } from '../../database/getOnlyRow';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { BadRequestError, ConflictError, TooManyRequestsError } from '../../http/errors';
import type { Caller } from '../auth/authenticateSession';
import { users } from '../auth/tables';
import { lockSubscription } from '../billing/lockSubscription';
import { createSuccessorRules } from '../handoff/successorRules';
import { getRecordHeader } from '../records/getRecordHeader';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { careRecords } from '../records/tables';
import { activateMember } from './activateMember';
import { auditMemberEvent, notifyMember } from './circleEvents';
import { isMemberActive } from './isMemberActive';
import { assertWithinMemberLimit } from './memberLimit';
import { lockMatchingMember, type LockedMember } from './memberQueries';
import { sendInvitation } from './sendInvitation';
import { members } from './tables';
import { toAccessColumns } from './toAccessColumns';

const MAX_INVITATIONS_PER_DAY = 200;

/** Revoked invitations count too, or inviting and revoking would send unlimited e-mail. */
async function assertWithinDailyLimit(
  { database, now }: TransactionContext,
  ownerId: string
): Promise<void> {
  const { invitationCount } = await database
    .select({ invitationCount: count() })
    .from(members)
    .innerJoin(careRecords, eq(careRecords.id, members.recordId))
    .where(
      and(eq(careRecords.ownerId, ownerId), gt(members.invitedAt, addMilliseconds(now, -DAY_MS)))
    )
    .then(getOnlyRow);
  if (invitationCount >= MAX_INVITATIONS_PER_DAY) {
    throw new TooManyRequestsError(
      'invitation_limit_reached',
      `invitationCount ${invitationCount} has reached MAX_INVITATIONS_PER_DAY`
    );
  }
}

/** Someone who is active in another of the owner's circles joins at once; anyone else is invited. */
async function activateOrInvite(
  context: TransactionContext,
  owner: Caller,
  newMember: LockedMember
): Promise<void> {
  const { record, role, email } = newMember;
  const [knownUser] = await context.database
    .select({ userId: users.id, displayName: users.displayName })
    .from(members)
    .innerJoin(careRecords, eq(careRecords.id, members.recordId))
    .innerJoin(users, eq(users.id, members.userId))
    .where(
      and(
        eq(careRecords.ownerId, owner.userId),
        eq(users.email, email),
        isMemberActive(context.now)
      )
    )
    .limit(1);
  const member = knownUser ? await activateMember(context, newMember, knownUser) : newMember;

  await auditMemberEvent(context, member, {
    actor: owner,
    action: knownUser ? 'member.added' : 'member.invited',
    targetLabel: `${member.name} as a ${role}`,
  });
  if (knownUser) {
    await notifyMember(context, member, {
      kind: 'member_added',
      title: `${record.ownerName} added you to ${record.name}’s care circle`,
      paragraphs: [`You are a ${role}. ${ROLE_EXPLANATIONS[role]}`],
      linkPath: `records/${record.id}`,
    });
  } else {
    await sendInvitation(context, member);
  }
}

/** Returns the id of the new membership. */
export async function inviteMember(
  dependencies: Dependencies,
  { recordId, ownerId, caller }: RecordAccess,
  { email, ...access }: InviteMemberRequest
): Promise<string> {
  if (email === caller.email) {
    throw new BadRequestError('cannot_invite_self', 'email is the address of the caller', {
      field: 'email',
    });
  }
  return runInTransaction(dependencies, async (context) => {
    const { database, now } = context;
    const accessColumns = toAccessColumns(access, [], now);
    const subscription = await lockSubscription(context, ownerId);
    const duplicate = await lockMatchingMember(
      context,
      recordId,
      and(eq(members.email, email), ne(members.state, 'revoked'))
    );
    if (duplicate) {
      throw new ConflictError(
        duplicate.state === 'active' ? 'member_already_active' : 'member_already_invited',
        `email belongs to memberId ${duplicate.id}`,
        { field: 'email' }
      );
    }
    await assertWithinMemberLimit(context, subscription, ownerId, email);
    await assertWithinDailyLimit(context, ownerId);

    const row = await database
      .insert(members)
      .values({ ...accessColumns, recordId, email, state: 'invited', invitedAt: now })
      .returning()
      .then(getOnlyRow);
    if (row.role === 'successor') {
      await createSuccessorRules(context, row.id);
    }
    const record = await getRecordHeader(context, recordId);
    await activateOrInvite(context, caller, { ...row, name: email, record });
    return row.id;
  });
}
