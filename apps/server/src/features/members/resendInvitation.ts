import { addMilliseconds, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError, TooManyRequestsError } from '../../http/errors';
import { lockSubscription } from '../billing/lockSubscription';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { auditMemberEvent } from './circleEvents';
import { assertWithinMemberLimit } from './memberLimit';
import { lockMember, updateMemberRow } from './memberQueries';
import { sendInvitation } from './sendInvitation';

const MIN_RESEND_INTERVAL_MS = MINUTE_MS;

/** Restarts the invitation's validity. An expired one counts against the member limit again. */
export async function resendInvitation(
  dependencies: Dependencies,
  { recordId, ownerId, caller }: RecordAccess,
  memberId: string
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const subscription = await lockSubscription(context, ownerId);
    const member = await lockMember(context, recordId, memberId);
    if (member.state === 'active') {
      throw new ConflictError('member_already_active', `memberId ${memberId} has accepted`);
    }
    if (context.now < addMilliseconds(member.invitedAt, MIN_RESEND_INTERVAL_MS)) {
      throw new TooManyRequestsError(
        'invitation_recently_sent',
        `memberId ${memberId} was invited less than ${MIN_RESEND_INTERVAL_MS} ms ago`
      );
    }
    await assertWithinMemberLimit(context, subscription, ownerId, member.email);

    const reinvitedMember = await updateMemberRow(context, member, { invitedAt: context.now });
    await auditMemberEvent(context, member, { actor: caller, action: 'member.invitation_resent' });
    await sendInvitation(context, reinvitedMember);
  });
}
