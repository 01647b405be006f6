import type { ItemEdit } from '@kinrelay/shared/records/itemEdits';
import type { EditResponse } from '@kinrelay/shared/sync/editRequest';
import type { Dependencies } from '../../dependencies';
import { runEditOnce } from '../sync/runEditOnce';
import { createItem } from './createItem';
import { deleteItem } from './deleteItem';
import { setNoneKnown } from './noneKnown';
import { assertCanWrite, assertPlanActive, type RecordAccess } from './resolveRecordAccess';
import { updateItem } from './updateItem';

interface ItemEditRequest {
  recordAccess: RecordAccess;
  headers: { 'idempotency-key': string };
}

export function applyItemEdit(
  dependencies: Dependencies,
  { recordAccess: access, headers }: ItemEditRequest,
  edit: ItemEdit
): Promise<EditResponse> {
  const editKey = { recordId: access.recordId, idempotencyKey: headers['idempotency-key'] };
  return runEditOnce(dependencies, editKey, (context) => {
    assertCanWrite(access, edit.scope);
    assertPlanActive(access);
    switch (edit.type) {
      case 'createItem':
        return createItem(context, access, edit);
      case 'updateForm':
      case 'updateItem':
        return updateItem(context, access, edit);
      case 'deleteItem':
        return deleteItem(context, access, edit);
      case 'setNoneKnown':
        return setNoneKnown(context, access, edit);
    }
  });
}
