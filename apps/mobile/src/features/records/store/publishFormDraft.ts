import { canEditScope } from '@kinrelay/shared/members/permissions';
import { getFieldChanges, isSameFieldValue } from '@kinrelay/shared/records/fieldChanges';
import type { FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import { listInvalidKeys, validateFields } from '@kinrelay/shared/records/validateFields';
import isEqual from 'fast-deep-equal';
import { createTaskQueue } from '@/services/createTaskQueue';
import { getServices } from '@/services/Services';
import { enqueueEdit } from '@/store/enqueueEdit';
import { getRecord } from '@/store/recordSelectors';
import {
  deleteDraft,
  filterKeys,
  getDraft,
  getSavedItem,
  saveDraft,
  type FormTarget,
} from './useDraftStore';

const enqueuePublication = createTaskQueue();

/** Removes the published fields from the draft. One edited since then gets a new base value. */
function rebaseDraft(target: FormTarget, publishedFields: FieldValues): void {
  const draft = getDraft(target);
  const fields = filterKeys(
    draft.fields,
    (key) => !isEqual(draft.fields[key], publishedFields[key])
  );
  const baseFields = filterKeys(
    { ...draft.baseFields, ...publishedFields },
    (key) => key in fields
  );
  if (Object.keys(fields).length === 0) {
    deleteDraft(target);
  } else {
    saveDraft({ ...draft, fields, baseFields });
  }
}

async function publishValidFields(target: FormTarget): Promise<void> {
  const { recordId, scope } = target;
  const record = getRecord(recordId);
  const draft = getDraft(target);
  if (
    !record ||
    !canEditScope(record.permissions, scope) ||
    Object.keys(draft.fields).length === 0
  ) {
    return;
  }

  const savedFields = getSavedItem(record, target)?.fields ?? {};
  const errors = validateFields(
    scope,
    { ...savedFields, ...draft.fields },
    getServices().clock.now()
  );
  saveDraft({ ...draft, errors });

  const isValid = (key: string): boolean => !listInvalidKeys(errors).includes(key);
  const changes = getFieldChanges(scope, savedFields, {
    fields: filterKeys(draft.fields, isValid),
    baseFields: filterKeys(draft.baseFields, isValid),
  });
  if (Object.keys(changes.fields).length > 0) {
    await enqueueEdit(recordId, { type: 'updateForm', scope, ...changes });
  }
  const alreadySavedFields = filterKeys(savedFields, (key) =>
    isSameFieldValue(savedFields[key], draft.fields[key])
  );
  rebaseDraft(target, { ...alreadySavedFields, ...changes.fields });
}

/**
 * Queues the valid fields of a form's draft. An invalid field stays in the draft with its error.
 * Calls run one at a time, because each edit is based on the values of the previous one.
 */
export function publishFormDraft(target: FormTarget): Promise<void> {
  return enqueuePublication(() => publishValidFields(target));
}
