import type { EmergencyRequest } from '@kinrelay/shared/handoff/handoffSchemas';
import { and, eq, type SQL } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import type { Successor } from '../getSuccessor';
import { emergencyRequests } from '../tables';
import { CLOSED_WINDOW_COLUMNS } from '../windowColumns';

function isOpenRequestOf({ memberId }: Successor): SQL | undefined {
  return and(eq(emergencyRequests.memberId, memberId), eq(emergencyRequests.state, 'open'));
}

export async function findOpenRequest(
  { database }: TransactionContext,
  successor: Successor
): Promise<typeof emergencyRequests.$inferSelect | undefined> {
  const [request] = await database
    .select()
    .from(emergencyRequests)
    .where(isOpenRequestOf(successor));
  return request;
}

/** Returns false when the successor has no open request. */
export async function closeOpenRequest(
  { database }: TransactionContext,
  successor: Successor,
  state: Exclude<EmergencyRequest['state'], 'open'>
): Promise<boolean> {
  const { rowCount } = await database
    .update(emergencyRequests)
    .set({ state, ...CLOSED_WINDOW_COLUMNS })
    .where(isOpenRequestOf(successor));
  return rowCount === 1;
}
