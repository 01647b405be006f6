import type { User } from '@kinrelay/shared/auth/userSchemas';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { NotFoundError } from '../../../http/errors';
import { assertHasSecondFactor } from '../assertHasSecondFactor';
import type { Caller } from '../authenticateSession';
import { getUser } from '../getUser';
import { lockAccount } from '../lockAccount';
import { notifySecurityChange } from '../notifySecurityChange';
import { passkeys } from '../tables';

export function removePasskey(
  dependencies: Dependencies,
  caller: Caller,
  passkeyId: string
): Promise<User> {
  return runInTransaction(dependencies, async (context) => {
    await lockAccount(context, caller);
    const [passkey] = await context.database
      .delete(passkeys)
      .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, caller.userId)))
      .returning();
    if (!passkey) {
      throw new NotFoundError('not_found', `The caller has no passkeyId ${passkeyId}`);
    }
    const user = await getUser(context, caller.userId);
    assertHasSecondFactor(user);
    await notifySecurityChange(context, user, {
      kind: 'passkey_removed',
      title: 'A passkey was removed from your account',
      description: `The passkey made on ${passkey.deviceName} no longer works.`,
    });
    return user;
  });
}
