import { and, eq, ne } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { NotFoundError } from '../../http/errors';
import { members } from '../members/tables';
import { markRecordChanged } from '../records/markRecordChanged';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { careRecords } from '../records/tables';
import { getSuccessor, type Successor } from './getSuccessor';
import { lockOwnedRecords } from './lockOwnedRecords';

/** Runs `operation` under the record's lock, if `memberId` is still a successor of that record. */
export async function runSuccessorTransaction(
  dependencies: Dependencies,
  { recordId, ownerId, permissions }: RecordAccess,
  memberId: string | null,
  operation: (context: TransactionContext, successor: Successor) => Promise<void>
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    // An owner's action may count as a check-in.
    if (permissions.role === 'owner') {
      await lockOwnedRecords(context, ownerId);
    }
    await markRecordChanged(context, recordId);

    // A revocation or transfer may have committed after the access policy was checked.
    const successors = await context.database
      .select({ id: members.id })
      .from(members)
      .innerJoin(careRecords, eq(careRecords.id, members.recordId))
      .where(
        and(
          eq(careRecords.id, recordId),
          eq(careRecords.ownerId, ownerId),
          eq(members.role, 'successor'),
          ne(members.state, 'revoked')
        )
      );
    const member = successors.find(({ id }) => id === memberId);
    if (!member) {
      throw new NotFoundError(
        'successor_not_found',
        `memberId ${memberId} is not a successor of recordId ${recordId}`
      );
    }
    await operation(context, await getSuccessor(context, member.id));
  });
}
