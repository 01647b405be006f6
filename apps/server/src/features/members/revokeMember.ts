import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { notifyMember } from './circleEvents';
import { endMembership } from './endMembership';
import { lockMember } from './memberQueries';

/** Removes a member or withdraws an invitation. */
export async function revokeMember(
  dependencies: Dependencies,
  { recordId, caller }: RecordAccess,
  memberId: string
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const member = await lockMember(context, recordId, memberId);
    await endMembership(context, member, { actor: caller, action: 'member.revoked' });
    if (member.state === 'active') {
      const { name, ownerName } = member.record;
      await notifyMember(context, member, {
        kind: 'member_revoked',
        title: `You are no longer in ${name}’s care circle`,
        paragraphs: [`${ownerName} ended your access. Ask them if you still need the record.`],
      });
    }
  });
}
