import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { CONFIRMATION_INTERVAL_DAYS } from '@kinrelay/shared/members/memberSchemas';
import { and, isNull, lte, ne, not, or, type SQL } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Job } from '../../jobs/Job';
import { isMemberReleased } from '../handoff/isMemberReleased';
import { notifyMember, notifyOwner } from './circleEvents';
import { createMemberJob } from './createMemberJob';
import { describeMembershipEnd, endMembership } from './endMembership';
import { isActiveSuccessor } from './memberConditions';
import { updateMemberRow, type LockedMember } from './memberQueries';
import { members } from './tables';

const CONFIRMATION_TIMEOUT_MS = 30 * DAY_MS;

async function expireMembership(context: TransactionContext, member: LockedMember): Promise<void> {
  await endMembership(context, member, { actor: null, action: 'member.expired' });
  await notifyOwner(context, member, {
    kind: 'member_expired',
    title: `${member.name}’s access to ${member.record.name}’s record reached its end date`,
    paragraphs: [describeMembershipEnd(member)],
  });
}

function isConfirmationRequestDue(now: Date): SQL | undefined {
  return and(
    isActiveSuccessor(now),
    not(isMemberReleased()),
    lte(members.confirmedAt, addMilliseconds(now, -CONFIRMATION_INTERVAL_DAYS * DAY_MS)),
    or(
      isNull(members.confirmationRequestedAt),
      lte(members.confirmationRequestedAt, addMilliseconds(now, -CONFIRMATION_TIMEOUT_MS))
    )
  );
}

/** Asks the successor, and tells the owner when the previous request went unanswered. */
async function requestConfirmation(
  context: TransactionContext,
  member: LockedMember
): Promise<void> {
  const { name, record } = member;
  await updateMemberRow(context, member, { confirmationRequestedAt: context.now });
  await notifyMember(context, member, {
    category: 'handoff',
    kind: 'successor_confirmation_requested',
    title: `Are you still ready to step in for ${record.name}?`,
    paragraphs: [
      `${record.ownerName} named you as a successor. Twice a year we check that you are still willing, can sign in and have your personal key.`,
      'Open Kinrelay and confirm on the Home screen. It takes a minute.',
    ],
  });
  if (member.confirmationRequestedAt) {
    await notifyOwner(context, member, {
      category: 'handoff',
      kind: 'successor_confirmation_overdue',
      title: `${name} has not confirmed as ${record.name}’s successor`,
      paragraphs: [
        `We asked ${name} a month ago and have had no answer. Your hand-off rules still apply.`,
        'Check that they are still willing and can sign in, or name another successor.',
      ],
    });
  }
}

export const MEMBER_JOBS: Job[] = [
  createMemberJob({
    name: 'expire_memberships',
    intervalMs: MINUTE_MS,
    isDue: (now) => and(ne(members.state, 'revoked'), lte(members.endsAt, now)),
    processMember: expireMembership,
  }),
  createMemberJob({
    name: 'request_successor_confirmations',
    intervalMs: HOUR_MS,
    isDue: isConfirmationRequestDue,
    processMember: requestConfirmation,
  }),
];
