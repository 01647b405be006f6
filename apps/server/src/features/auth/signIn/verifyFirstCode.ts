import { maskEmail } from '@kinrelay/shared/auth/emailAddresses';
import type {
  FirstCodeRequest,
  NewSession,
  PendingSignIn,
} from '@kinrelay/shared/auth/signInSchemas';
import { getOnlyRow } from '../../../database/getOnlyRow';
import { runInTransaction, type TransactionContext } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { clearSignInMethods } from '../clearSignInMethods';
import { consumeCode } from '../codes/consumeCode';
import { createSession } from '../createSession';
import { getUser } from '../getUser';
import { findResetStatus } from '../resets/resetStatus';
import { users } from '../tables';
import { createPendingSignIn } from './pendingSignIns';

async function requireSecondFactor(
  context: TransactionContext,
  userId: string
): Promise<PendingSignIn> {
  const { hasPasskey, secondEmail } = await getUser(context, userId);
  return {
    status: 'second_factor_required',
    signInToken: await createPendingSignIn(context, userId),
    hasPasskey,
    maskedSecondEmail: secondEmail && maskEmail(secondEmail),
    reset: await findResetStatus(context, userId),
  };
}

async function startEnrolment(
  context: TransactionContext,
  userId: string,
  deviceName: string
): Promise<NewSession> {
  // A session or factor left by an unfinished enrolment would gain access when this one finishes.
  await clearSignInMethods(context, userId);
  return {
    status: 'signed_in',
    token: await createSession(context, { userId, deviceName, hasPassedSecondFactor: false }),
    user: await getUser(context, userId),
    encryptedPrivateKey: null,
  };
}

/** Creates the account if the address has none. An enrolled account gets no session from this. */
export async function verifyFirstCode(
  dependencies: Dependencies,
  { deviceName, ...submission }: FirstCodeRequest
): Promise<NewSession | PendingSignIn> {
  const email = await consumeCode(dependencies, {
    ...submission,
    purpose: 'sign_in',
    userId: null,
  });

  return runInTransaction(dependencies, async (context) => {
    // The update changes nothing. It locks and returns an existing row.
    const user = await context.database
      .insert(users)
      .values({ email, displayName: '', createdAt: context.now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
      .then(getOnlyRow);
    return user.mfaEnrolled
      ? requireSecondFactor(context, user.id)
      : startEnrolment(context, user.id, deviceName);
  });
}
