import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { QueryContext } from '../../database/runInTransaction';
import { users } from '../auth/tables';
import { isMemberActive } from '../members/isMemberActive';
import { members } from '../members/tables';
import { careRecords } from '../records/tables';
import { recordKeys, wrappedKeys } from './tables';

export interface EntitledUser {
  userId: string;
  displayName: string;
  publicKey: string | null;
  wrappedKey: string | null;
  needsConfirmation: boolean;
  /** The record's key version, the same in every row. */
  keyVersion: number;
}

const getEntitledUsersQuery = definePreparedQuery((database) => {
  const recordId = sql.placeholder('recordId');
  const memberUserIds = database
    .select({ userId: members.userId })
    .from(members)
    .where(
      and(
        eq(members.recordId, recordId),
        isMemberActive(sql.placeholder('now')),
        or(eq(members.role, 'successor'), eq(members.canReadSensitive, true))
      )
    );
  const ownerId = database
    .select({ userId: careRecords.ownerId })
    .from(careRecords)
    .where(eq(careRecords.id, recordId));
  return database
    .select({
      userId: users.id,
      displayName: users.displayName,
      publicKey: users.publicKey,
      wrappedKey: wrappedKeys.wrappedKey,
      needsConfirmation: sql<boolean>`${wrappedKeys.userId} IS NOT NULL AND ${wrappedKeys.wrappedKey} IS NULL`,
      keyVersion: sql<number>`coalesce(${recordKeys.keyVersion}, 0)`,
    })
    .from(users)
    .leftJoin(recordKeys, eq(recordKeys.recordId, recordId))
    .leftJoin(
      wrappedKeys,
      and(eq(wrappedKeys.recordId, recordId), eq(wrappedKeys.userId, users.id))
    )
    .where(inArray(users.id, memberUserIds.unionAll(ownerId)))
    .prepare('select_entitled_users');
});

/** Lists the owner and every active member for whom the record key may be wrapped. */
export function listEntitledUsers(
  { database }: QueryContext,
  recordId: string,
  now: Date
): Promise<EntitledUser[]> {
  return getEntitledUsersQuery(database).execute({ recordId, now });
}
