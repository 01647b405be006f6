import type { Dependencies } from '../../../dependencies';
import { ConflictError } from '../../../http/errors';
import type { RecordAccess } from '../../records/resolveRecordAccess';
import { runSuccessorTransaction } from '../runSuccessorTransaction';
import { cancelOpenClaim } from './cancelOpenClaim';

/** The owner's objection or the claimant's withdrawal. The transfer stays allowed. */
export async function cancelOwnershipClaim(
  dependencies: Dependencies,
  access: RecordAccess,
  memberId: string | null
): Promise<void> {
  await runSuccessorTransaction(dependencies, access, memberId, async (context, successor) => {
    if (!(await cancelOpenClaim(context, successor, access.caller))) {
      throw new ConflictError('transfer_not_claimed', `memberId ${memberId} has no open claim`);
    }
  });
}
