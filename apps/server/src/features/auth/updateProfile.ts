import type { ProfileChanges, User } from '@kinrelay/shared/auth/userSchemas';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { getUser } from './getUser';
import { users } from './tables';

export async function updateProfile(
  dependencies: Dependencies,
  userId: string,
  changes: ProfileChanges
): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await dependencies.database.update(users).set(changes).where(eq(users.id, userId));
  }
  return getUser(dependencies, userId);
}
