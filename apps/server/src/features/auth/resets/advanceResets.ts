import { RESET_DELAY_HOURS } from '@kinrelay/shared/auth/signInSchemas';
import { addMilliseconds, HOUR_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { processEachRow } from '../../../jobs/processEachRow';
import { notifications } from '../../notifications/tables';
import { clearSignInMethods } from '../clearSignInMethods';
import { getUserRow } from '../getUser';
import { factorResets, type FactorResetRow } from '../tables';
import { enqueueResetNotice, getRelatedUsers, notifyResetContacts } from './resetContacts';
import { getResetStatus } from './resetStatus';

const MIN_WARNING_MS = 24 * HOUR_MS;
const MAX_MAIL_WAIT_MS = RESET_DELAY_HOURS * HOUR_MS;

/** An outage that delays the warning e-mail also delays the reset, so that it can be cancelled. */
async function isResetDue(
  { database, now }: TransactionContext,
  reset: FactorResetRow
): Promise<boolean> {
  if (now < reset.completesAt) {
    return false;
  }
  const [warning] = await database
    .select({ emailSettledAt: notifications.emailSettledAt })
    .from(notifications)
    .where(eq(notifications.id, reset.warningId));
  return warning?.emailSettledAt
    ? now >= addMilliseconds(warning.emailSettledAt, MIN_WARNING_MS)
    : now >= addMilliseconds(reset.completesAt, MAX_MAIL_WAIT_MS);
}

async function requestApproval(context: TransactionContext, reset: FactorResetRow): Promise<void> {
  const { displayName } = await getUserRow(context, reset.userId);
  const { successorIds } = await getRelatedUsers(context, reset.userId);
  for (const successorId of successorIds) {
    await enqueueResetNotice(context, successorId, {
      kind: 'reset_approval_requested',
      title: `The reset of ${displayName}’s sign-in needs your approval`,
      paragraphs: [
        `A hand-off has started, so the reset cannot finish without a successor. Approve it in Kinrelay only if ${displayName} has told you that they asked for it.`,
      ],
    });
  }
  await context.database
    .update(factorResets)
    .set({ isApprovalRequested: true })
    .where(eq(factorResets.id, reset.id));
}

async function completeReset(
  context: TransactionContext,
  { id, userId }: FactorResetRow
): Promise<void> {
  const { displayName } = await getUserRow(context, userId);
  await enqueueResetNotice(context, userId, {
    kind: 'reset_completed',
    title: 'Your sign-in was reset',
    paragraphs: [
      'Open Kinrelay now, sign in with your e-mail address and set up a new second step. Your records are as you left them.',
    ],
  });
  await notifyResetContacts(context, userId, {
    kind: 'reset_completed',
    title: `${displayName}’s sign-in was reset`,
    paragraphs: ['Nobody cancelled the reset, so they can now set up a new way to sign in.'],
  });
  await clearSignInMethods(context, userId);
  await context.database.delete(factorResets).where(eq(factorResets.id, id));
}

async function advanceReset(context: TransactionContext, resetId: string): Promise<void> {
  const [reset] = await context.database
    .select()
    .from(factorResets)
    .where(eq(factorResets.id, resetId))
    .for('update', { skipLocked: true });
  if (!reset) {
    return;
  }
  const { needsApproval } = await getResetStatus(context, reset);
  if (needsApproval && !reset.isApprovalRequested) {
    await requestApproval(context, reset);
  }
  if (!needsApproval && (await isResetDue(context, reset))) {
    await completeReset(context, reset);
  }
}

/** Visits every waiting reset, because a hand-off that starts later also makes it need approval. */
export async function advanceResets(dependencies: Dependencies): Promise<void> {
  const resets = await dependencies.database.select({ id: factorResets.id }).from(factorResets);
  await processEachRow(dependencies, resets, (context, { id }) => advanceReset(context, id));
}
