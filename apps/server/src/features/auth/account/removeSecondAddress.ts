import type { User } from '@kinrelay/shared/auth/userSchemas';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { assertHasSecondFactor } from '../assertHasSecondFactor';
import type { Caller } from '../authenticateSession';
import { getUser } from '../getUser';
import { lockAccount } from '../lockAccount';
import { notifySecurityChange } from '../notifySecurityChange';
import { users } from '../tables';

export function removeSecondAddress(dependencies: Dependencies, caller: Caller): Promise<User> {
  return runInTransaction(dependencies, async (context) => {
    await notifySecurityChange(context, await lockAccount(context, caller), {
      kind: 'second_address_removed',
      title: 'Your second address was removed',
      description: 'It no longer receives sign-in codes, or copies of hand-off notices.',
    });
    await context.database
      .update(users)
      .set({ secondEmail: null })
      .where(eq(users.id, caller.userId));
    const user = await getUser(context, caller.userId);
    assertHasSecondFactor(user);
    return user;
  });
}
