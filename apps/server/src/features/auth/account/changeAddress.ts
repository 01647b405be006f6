import { isSameMailbox, maskEmail } from '@kinrelay/shared/auth/emailAddresses';
import type { AddressKind } from '@kinrelay/shared/auth/securitySchemas';
import type { CodeSubmission, CodeTokenResponse } from '@kinrelay/shared/auth/signInSchemas';
import type { User } from '@kinrelay/shared/auth/userSchemas';
import { DrizzleQueryError, eq } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { runInTransaction, type TransactionContext } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { BadRequestError, ConflictError, ValidationError } from '../../../http/errors';
import { handleEmailChanged } from '../../members/handleEmailChanged';
import type { Caller } from '../authenticateSession';
import { consumeCode } from '../codes/consumeCode';
import { sendCode } from '../codes/sendCode';
import { getUser, getUserRow } from '../getUser';
import { assertCanChangeSignIn, lockAccount } from '../lockAccount';
import { notifySecurityChange } from '../notifySecurityChange';
import { deletePendingSignIns } from '../signIn/pendingSignIns';
import { users, type UserRow } from '../tables';

const UNIQUE_VIOLATION_CODE = '23505';

const ADDRESS_KINDS = {
  'sign-in': { purpose: 'new_email', column: 'email', otherColumn: 'secondEmail' },
  second: { purpose: 'new_second_email', column: 'secondEmail', otherColumn: 'email' },
} as const;

function assertAddressAllowed(user: UserRow, kind: AddressKind, email: string): void {
  const { column, otherColumn } = ADDRESS_KINDS[kind];
  const otherEmail = user[otherColumn];
  if (otherEmail && isSameMailbox(email, otherEmail)) {
    throw new BadRequestError('same_mailbox', `${column} and ${otherColumn} are the same mailbox`);
  }
  if (email === user[column]) {
    throw new ValidationError('email', 'You already use this address.');
  }
}

async function setSignInAddress(
  context: TransactionContext,
  userId: string,
  email: string
): Promise<void> {
  try {
    await context.database.update(users).set({ email }).where(eq(users.id, userId));
  } catch (error) {
    const cause = error instanceof DrizzleQueryError && error.cause;
    throw cause instanceof DatabaseError && cause.code === UNIQUE_VIOLATION_CODE
      ? new ConflictError('email_taken', 'email belongs to another user')
      : error;
  }
  await deletePendingSignIns(context, userId);
  await handleEmailChanged(context, userId, email);
}

/** Does not reveal whether `email` has an account. Only its code does. */
export async function sendAddressCode(
  dependencies: Dependencies,
  caller: Caller,
  kind: AddressKind,
  email: string
): Promise<CodeTokenResponse> {
  const { userId } = caller;
  assertAddressAllowed(await getUserRow(dependencies, userId), kind, email);
  assertCanChangeSignIn(caller, dependencies.clock.now());
  return sendCode(dependencies, { purpose: ADDRESS_KINDS[kind].purpose, email, userId });
}

export async function changeAddress(
  dependencies: Dependencies,
  caller: Caller,
  kind: AddressKind,
  submission: CodeSubmission
): Promise<User> {
  const { userId } = caller;
  // Checked before the code is consumed, so that the same code works after re-verification.
  assertCanChangeSignIn(caller, dependencies.clock.now());
  const email = await consumeCode(dependencies, {
    ...submission,
    purpose: ADDRESS_KINDS[kind].purpose,
    userId,
  });

  return runInTransaction(dependencies, async (context) => {
    const user = await lockAccount(context, caller);
    assertAddressAllowed(user, kind, email);
    // Enqueued before the update, so that it goes to the address being replaced.
    await notifySecurityChange(context, user, {
      kind: 'address_changed',
      title: `Your ${kind} address was changed`,
      description: `Your ${kind} address for Kinrelay is now ${maskEmail(email)}.`,
    });
    if (kind === 'sign-in') {
      await setSignInAddress(context, userId, email);
    } else {
      await context.database.update(users).set({ secondEmail: email }).where(eq(users.id, userId));
    }
    return getUser(context, userId);
  });
}
