import type { ProfileChanges, User } from '@kinrelay/shared/auth/userSchemas';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { listUserRecordIds } from '../../members/memberQueries';
import { markRecordChanged } from '../../records/markRecordChanged';
import { getUser } from '../getUser';
import { users } from '../tables';

export function updateProfile(
  dependencies: Dependencies,
  userId: string,
  changes: ProfileChanges
): Promise<User> {
  return runInTransaction(dependencies, async (context) => {
    if (Object.keys(changes).length > 0) {
      await context.database.update(users).set(changes).where(eq(users.id, userId));
    }
    // Record snapshots show the names of their owner and members.
    if (changes.displayName) {
      for (const recordId of await listUserRecordIds(context, userId)) {
        await markRecordChanged(context, recordId);
      }
    }
    return getUser(context, userId);
  });
}
