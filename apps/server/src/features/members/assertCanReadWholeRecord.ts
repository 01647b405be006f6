import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import { ForbiddenError } from '../../http/errors';
import type { RecordAccess } from '../records/resolveRecordAccess';

export function assertCanReadWholeRecord({ permissions }: RecordAccess): void {
  if (!canReadWholeRecord(permissions)) {
    throw new ForbiddenError(
      'access_denied',
      'The caller is neither the owner nor a released successor'
    );
  }
}
