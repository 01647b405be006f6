import { and, eq, ne } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError } from '../../http/errors';
import { members } from '../members/tables';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from './getRecordHeader';
import { markRecordChanged } from './markRecordChanged';
import type { RecordAccess } from './resolveRecordAccess';
import { careRecords } from './tables';

/** Deletes at once, so it is refused while anyone else may rely on the record. */
export async function deleteRecord(
  dependencies: Dependencies,
  { recordId, caller }: RecordAccess
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const { database } = context;
    await markRecordChanged(context, recordId);
    const { name, ownerId } = await getRecordHeader(context, recordId);
    const memberCount = await database.$count(
      members,
      and(eq(members.recordId, recordId), ne(members.state, 'revoked'))
    );
    // A transfer may have committed after the access policy was checked.
    if (memberCount > 0 || ownerId !== caller.userId) {
      throw new ConflictError(
        'record_has_members',
        `The circle of recordId ${recordId} is not empty`
      );
    }

    await database.delete(careRecords).where(eq(careRecords.id, recordId));
    await enqueueNotification(context, {
      recipient: { userId: ownerId },
      category: 'security',
      kind: 'record_deleted',
      title: `${name}’s record was deleted`,
      paragraphs: ['If you did not do this, check your phones in Kinrelay under Settings.'],
      linkPath: 'security',
    });
  });
}
