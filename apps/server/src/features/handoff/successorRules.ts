/* eslint-disable -- PLACEHOLDER */
import type { TransactionContext } from '../../database/runInTransaction';
import { handoffRules } from './tables';

/** Called when a member is invited as, or becomes, a successor. */
export async function createSuccessorRules(
  context: TransactionContext,
  memberId: string
): Promise<void> {
  await context.database
    .insert(handoffRules)
    .values({ memberId, trigger: 'emergency', state: 'armed' })
    .onConflictDoNothing();
}

/** Called after a successor's membership becomes `active`. */
export async function activateSuccessorRules(
  context: TransactionContext,
  memberId: string
): Promise<void> {}

/** Called when a successor is revoked, leaves, declines, expires or changes role. */
export async function cancelSuccessorRules(
  context: TransactionContext,
  memberId: string
): Promise<void> {}
