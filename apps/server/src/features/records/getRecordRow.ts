import { NotFoundError } from '../../http/errors';

/** For a statement on one record, which may have been deleted since the access check. */
export function getRecordRow<Row>([row]: Row[], recordId: string): Row {
  if (!row) {
    throw new NotFoundError('record_not_found', `recordId ${recordId} was deleted`);
  }
  return row;
}
