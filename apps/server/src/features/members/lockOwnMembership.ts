import type { TransactionContext } from '../../database/runInTransaction';
import { ForbiddenError } from '../../http/errors';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { lockMember, type LockedMember } from './memberQueries';

export async function lockOwnMembership(
  context: TransactionContext,
  { recordId, permissions }: RecordAccess
): Promise<LockedMember> {
  if (!permissions.memberId) {
    throw new ForbiddenError('access_denied', 'role "owner" has no membership');
  }
  return lockMember(context, recordId, permissions.memberId);
}
