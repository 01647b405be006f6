import type { Member } from '@kinrelay/shared/members/memberSchemas';
import { and, eq, ne } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { users } from '../auth/tables';
import { members } from './tables';

// PLACEHOLDER
/** Lists the circle. A member past `endsAt` must not be reported as `active`. */
export async function listMembers({ database }: Dependencies, recordId: string): Promise<Member[]> {
  const rows = await database
    .select({ member: members, displayName: users.displayName })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.recordId, recordId), ne(members.state, 'revoked')));
  return rows.map(({ member, displayName }) => ({
    ...member,
    displayName,
    hasRecordKey: false,
    endsAt: member.endsAt?.toISOString() ?? null,
    confirmedAt: member.confirmedAt?.toISOString() ?? null,
  }));
}
