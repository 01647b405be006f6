import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { QueryContext } from '../../database/runInTransaction';
import { members } from '../members/tables';
import { wrappedKeys } from './tables';

/** SQL condition on `members`: the member has a copy of the record key. */
export function hasWrappedKey(): SQL<boolean> {
  return sql`EXISTS (
    SELECT FROM ${wrappedKeys}
    WHERE ${wrappedKeys.recordId} = ${members.recordId}
      AND ${wrappedKeys.userId} = ${members.userId}
      AND ${wrappedKeys.wrappedKey} IS NOT NULL
  )`;
}

export async function upsertWrappedKey(
  { database }: QueryContext,
  row: typeof wrappedKeys.$inferSelect
): Promise<void> {
  await database
    .insert(wrappedKeys)
    .values(row)
    .onConflictDoUpdate({
      target: [wrappedKeys.recordId, wrappedKeys.userId],
      set: { wrappedKey: row.wrappedKey },
    });
}

export async function deleteWrappedKey(
  { database }: QueryContext,
  recordId: string,
  userId: string
): Promise<void> {
  await database
    .delete(wrappedKeys)
    .where(and(eq(wrappedKeys.recordId, recordId), eq(wrappedKeys.userId, userId)));
}
