import { formatZonedDateTime } from '@kinrelay/shared/common/dates';
import { getInvitationExpiry } from '@kinrelay/shared/members/memberStatus';
import { ROLE_EXPLANATIONS } from '@kinrelay/shared/members/roles';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { users } from '../auth/tables';
import { notifyMember } from './circleEvents';
import type { LockedMember } from './memberQueries';

/** An address that has an account gets the invitation in its inbox too. */
export async function sendInvitation(
  context: TransactionContext,
  member: LockedMember
): Promise<void> {
  const { record, role, email, invitedAt } = member;
  const [user] = await context.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  const deadline = formatZonedDateTime(getInvitationExpiry(invitedAt), record.timeZone);
  await notifyMember(
    context,
    { ...member, userId: user?.id ?? null },
    {
      kind: 'member_invited',
      title: `${record.ownerName} invited you to ${record.name}’s care circle`,
      paragraphs: [
        `${record.ownerName} keeps ${record.name}’s care record in Kinrelay and would like you to be a ${role}. ${ROLE_EXPLANATIONS[role]}`,
        `To answer, open the Kinrelay app and sign in as ${email} by ${deadline}. It is free for you.`,
      ],
    }
  );
}
