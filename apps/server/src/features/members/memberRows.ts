import { and, eq, sql } from 'drizzle-orm';
import { selectJsonRows } from '../../database/jsonRows';
import { users } from '../auth/tables';
import { hasWrappedKey } from '../keys/wrappedKeyQueries';
import { isMemberCurrent } from './memberConditions';
import { members } from './tables';

/** The circle, without members who are revoked or past their end date. */
export const MEMBER_ROWS = selectJsonRows({
  columns: {
    id: members.id,
    email: members.email,
    displayName: sql<string | null>`${users.displayName}`,
    role: members.role,
    state: members.state,
    grants: members.grants,
    canReadSensitive: members.canReadSensitive,
    endsAt: members.endsAt,
    hasRecordKey: hasWrappedKey(),
    invitedAt: members.invitedAt,
    confirmedAt: members.confirmedAt,
  },
  orderBy: [members.invitedAt, members.email],
  addSource: (select) =>
    select
      .from(members)
      .leftJoin(users, eq(users.id, members.userId))
      .where(
        and(
          eq(members.recordId, sql.placeholder('recordId')),
          isMemberCurrent(sql.placeholder('now'))
        )
      ),
});
