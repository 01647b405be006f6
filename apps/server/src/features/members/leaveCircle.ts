import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { notifyOwner } from './circleEvents';
import { describeMembershipEnd, endMembership } from './endMembership';
import { lockOwnMembership } from './lockOwnMembership';

export async function leaveCircle(dependencies: Dependencies, access: RecordAccess): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const member = await lockOwnMembership(context, access);
    await endMembership(context, member, { actor: access.caller, action: 'member.left' });
    await notifyOwner(context, member, {
      category: member.role === 'successor' ? 'handoff' : 'circle',
      kind: 'member_left',
      title: `${member.name} left ${member.record.name}’s circle`,
      paragraphs: [describeMembershipEnd(member)],
    });
  });
}
