import { and, eq, type SQL } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { users, type UserRow } from '../auth/tables';
import { isMemberActive } from './isMemberActive';
import { members } from './tables';

/** Lists the users whose membership of the record is active and matches `condition`. */
export function listActiveMemberUsers(
  { database, now }: TransactionContext,
  recordId: string,
  condition: SQL | undefined
): Promise<Pick<UserRow, 'id' | 'displayName' | 'timeZone'>[]> {
  return database
    .select({ id: users.id, displayName: users.displayName, timeZone: users.timeZone })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.recordId, recordId), isMemberActive(now), condition));
}
