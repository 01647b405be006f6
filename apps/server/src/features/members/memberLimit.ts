import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import { INVITATION_VALIDITY_DAYS } from '@kinrelay/shared/members/memberSchemas';
import { and, eq, gt, or } from 'drizzle-orm';
import type { QueryContext, TransactionContext } from '../../database/runInTransaction';
import { PaymentRequiredError } from '../../http/errors';
import type { LockedSubscription } from '../billing/lockSubscription';
import { careRecords } from '../records/tables';
import { isMemberCurrent } from './memberConditions';
import { members } from './tables';

/** Lists the distinct addresses that count against the owner's plan. */
export async function listCountedEmails(
  { database }: QueryContext,
  ownerId: string,
  now: Date
): Promise<string[]> {
  const expiryCutoff = addMilliseconds(now, -INVITATION_VALIDITY_DAYS * DAY_MS);
  const rows = await database
    .selectDistinct({ email: members.email })
    .from(members)
    .innerJoin(careRecords, eq(careRecords.id, members.recordId))
    .where(
      and(
        eq(careRecords.ownerId, ownerId),
        isMemberCurrent(now),
        or(eq(members.state, 'active'), gt(members.invitedAt, expiryCutoff))
      )
    );
  return rows.map(({ email }) => email);
}

export async function assertWithinMemberLimit(
  context: TransactionContext,
  { limits }: LockedSubscription,
  ownerId: string,
  email: string
): Promise<void> {
  const countedEmails = await listCountedEmails(context, ownerId, context.now);
  if (!countedEmails.includes(email) && countedEmails.length >= limits.memberCount) {
    throw new PaymentRequiredError(
      'member_limit_reached',
      `memberCount ${countedEmails.length} has reached the limit ${limits.memberCount}`,
      { isOwner: true }
    );
  }
}
