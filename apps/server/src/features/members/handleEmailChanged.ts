import { and, eq } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { auditMemberEvent, notifyOwner } from './circleEvents';
import { endMembership } from './endMembership';
import { listUserRecordIds, lockMatchingMember, updateMemberRow } from './memberQueries';
import { members } from './tables';

/**
 * Called in the transaction that changes `users.email`. Memberships follow the user; an open
 * invitation stays bound to the address that it was sent to.
 */
export async function handleEmailChanged(
  context: TransactionContext,
  userId: string,
  email: string
): Promise<void> {
  const isRedundantInvitation = and(eq(members.email, email), eq(members.state, 'invited'));
  const isOwnMembership = and(eq(members.userId, userId), eq(members.state, 'active'));

  for (const recordId of await listUserRecordIds(context, userId)) {
    const invitation = await lockMatchingMember(context, recordId, isRedundantInvitation);
    if (invitation) {
      await endMembership(context, invitation, {
        actor: null,
        action: 'member.invitation_superseded',
      });
    }

    const member = await lockMatchingMember(context, recordId, isOwnMembership);
    if (member) {
      await updateMemberRow(context, member, { email });
      await auditMemberEvent(context, member, { actor: null, action: 'member.email_changed' });
      await notifyOwner(context, member, {
        kind: 'member_email_changed',
        title: `${member.name} has a new e-mail address`,
        paragraphs: [`They now sign in as ${email}. If that surprises you, check with them.`],
      });
    }
  }
}
