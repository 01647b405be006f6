import { getFieldChanges } from '@kinrelay/shared/records/fieldChanges';
import type { RecordItem } from '@kinrelay/shared/records/recordContent';
import { validateFields } from '@kinrelay/shared/records/validateFields';
import { getServices } from '@/services/Services';
import { enqueueEdit } from '@/store/enqueueEdit';
import { deleteDraft, getDraft, saveDraft, type ItemTarget } from './useDraftStore';

/**
 * Queues a list item's draft as one edit, or stores its errors. Returns whether it was valid.
 * `savedItem` is `undefined` for a new item.
 */
export async function publishItemDraft(
  target: ItemTarget,
  savedItem: RecordItem | undefined
): Promise<boolean> {
  const { recordId, scope, itemId } = target;
  const draft = getDraft(target);
  const values = { ...savedItem?.fields, ...draft.fields };
  const errors = validateFields(scope, values, getServices().clock.now());
  if (Object.keys(errors).length > 0) {
    saveDraft({ ...draft, errors });
    return false;
  }

  if (savedItem) {
    const changes = getFieldChanges(scope, savedItem.fields, draft);
    if (Object.keys(changes.fields).length > 0) {
      await enqueueEdit(recordId, { type: 'updateItem', scope, itemId, ...changes });
    }
  } else {
    const { fields } = getFieldChanges(scope, {}, { fields: values, baseFields: {} });
    await enqueueEdit(recordId, { type: 'createItem', scope, itemId, fields });
  }
  deleteDraft(target);
  return true;
}
