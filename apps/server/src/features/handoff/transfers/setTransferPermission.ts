import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies';
import type { RecordAccess } from '../../records/resolveRecordAccess';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { runSuccessorTransaction } from '../runSuccessorTransaction';
import { ownershipTransfers } from '../tables';
import { cancelOpenClaim } from './cancelOpenClaim';

/** Sets whether the successor may claim ownership after release. Disallowing cancels a claim. */
export async function setTransferPermission(
  dependencies: Dependencies,
  access: RecordAccess,
  memberId: string,
  isAllowed: boolean
): Promise<void> {
  await runSuccessorTransaction(dependencies, access, memberId, async (context, successor) => {
    const { database } = context;
    const { recordId, caller: actor } = access;
    if (isAllowed) {
      await database
        .insert(ownershipTransfers)
        .values({ memberId, recordId, state: 'allowed' })
        .onConflictDoNothing();
    } else {
      await cancelOpenClaim(context, successor, actor);
      await database.delete(ownershipTransfers).where(eq(ownershipTransfers.memberId, memberId));
    }
    const event = isAllowed ? 'ownership_transfer.allowed' : 'ownership_transfer.disallowed';
    await recordHandoffEvent(context, successor, { event, actor });
  });
}
