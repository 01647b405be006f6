import type { Invitation } from '@kinrelay/shared/members/memberSchemas';
import { isInvitationExpired } from '@kinrelay/shared/members/memberStatus';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../auth/authenticateSession';
import { getRecordHeader } from '../records/getRecordHeader';
import { isMemberCurrent } from './memberConditions';
import { findMembers } from './memberQueries';
import { members } from './tables';

/** Includes expired invitations, so that someone who arrives late learns why they cannot join. */
export async function listInvitations(
  dependencies: Dependencies,
  caller: Caller
): Promise<Invitation[]> {
  const now = dependencies.clock.now();
  const invitedMembers = await findMembers(
    dependencies,
    and(eq(members.email, caller.email), eq(members.state, 'invited'), isMemberCurrent(now))
  );
  return Promise.all(
    invitedMembers.map(async ({ id, recordId, role, invitedAt }) => {
      const { name, ownerName } = await getRecordHeader(dependencies, recordId);
      return {
        id,
        recordName: name,
        ownerName,
        role,
        isExpired: isInvitationExpired(invitedAt, now),
      };
    })
  );
}
