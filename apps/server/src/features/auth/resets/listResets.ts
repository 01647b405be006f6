import type { FactorReset } from '@kinrelay/shared/auth/securitySchemas';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { factorResets, users } from '../tables';
import { getRelatedUsers, type RelatedUsers } from './resetContacts';
import { getResetStatus } from './resetStatus';

export function isResetVisible(userId: string, { memberIds, predecessorIds }: RelatedUsers): SQL {
  return inArray(factorResets.userId, [userId, ...memberIds, ...predecessorIds]);
}

/** Lists the waiting resets that `userId` may cancel. */
export function listResets(dependencies: Dependencies, userId: string): Promise<FactorReset[]> {
  return runInTransaction(dependencies, async (context) => {
    const relatedUsers = await getRelatedUsers(context, userId);
    const rows = await context.database
      .select({ reset: factorResets, displayName: users.displayName })
      .from(factorResets)
      .innerJoin(users, eq(users.id, factorResets.userId))
      .where(isResetVisible(userId, relatedUsers))
      .orderBy(factorResets.completesAt);

    const resets: FactorReset[] = [];
    for (const { reset, displayName } of rows) {
      const status = await getResetStatus(context, reset);
      resets.push({
        ...status,
        id: reset.id,
        displayName,
        isOwn: reset.userId === userId,
        canApprove: status.needsApproval && relatedUsers.predecessorIds.includes(reset.userId),
      });
    }
    return resets;
  });
}
