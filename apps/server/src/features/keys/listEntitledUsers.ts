import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { defineJsonRowsQuery, selectJsonRows } from '../../database/jsonRows';
import { subqueryBuilder } from '../../database/subqueryBuilder';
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

const RECORD_ID = sql.placeholder('recordId');
const MEMBER_USER_IDS = subqueryBuilder
  .select({ userId: members.userId })
  .from(members)
  .where(
    and(
      eq(members.recordId, RECORD_ID),
      isMemberActive(sql.placeholder('now')),
      or(eq(members.role, 'successor'), eq(members.canReadSensitive, true))
    )
  );
const OWNER_ID = subqueryBuilder
  .select({ userId: careRecords.ownerId })
  .from(careRecords)
  .where(eq(careRecords.id, RECORD_ID));

export const ENTITLED_USER_ROWS = selectJsonRows({
  columns: {
    userId: users.id,
    displayName: users.displayName,
    publicKey: users.publicKey,
    wrappedKey: wrappedKeys.wrappedKey,
    needsConfirmation: sql<boolean>`${wrappedKeys.userId} IS NOT NULL AND ${wrappedKeys.wrappedKey} IS NULL`,
    keyVersion: sql<number>`coalesce(${recordKeys.keyVersion}, 0)`,
  },
  addSource: (select) =>
    select
      .from(users)
      .leftJoin(recordKeys, eq(recordKeys.recordId, RECORD_ID))
      .leftJoin(
        wrappedKeys,
        and(eq(wrappedKeys.recordId, RECORD_ID), eq(wrappedKeys.userId, users.id))
      )
      .where(inArray(users.id, MEMBER_USER_IDS.unionAll(OWNER_ID))),
});

const queryEntitledUsers = defineJsonRowsQuery('select_entitled_users', ENTITLED_USER_ROWS);

/** Lists the owner and every active member for whom the record key may be wrapped. */
export function listEntitledUsers(
  { database }: QueryContext,
  recordId: string,
  now: Date
): Promise<EntitledUser[]> {
  return queryEntitledUsers(database, { recordId, now });
}
