import { userSchema, type User } from '@kinrelay/shared/auth/userSchemas';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { QueryContext } from '../../database/runInTransaction';
import { passkeys, users, type UserRow } from './tables';

export async function countPasskeys({ database }: QueryContext, userId: string): Promise<number> {
  return database.$count(passkeys, eq(passkeys.userId, userId));
}

export function getUserRow({ database }: QueryContext, userId: string): Promise<UserRow> {
  return database.select().from(users).where(eq(users.id, userId)).then(getOnlyRow);
}

export async function getUser(context: QueryContext, userId: string): Promise<User> {
  const row = await getUserRow(context, userId);
  return userSchema.parse({
    ...row,
    hasPasskey: (await countPasskeys(context, userId)) > 0,
    deletionDueAt: row.deletionDueAt?.toISOString() ?? null,
  });
}
