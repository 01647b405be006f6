import { isSameFieldValue } from '@kinrelay/shared/records/fieldChanges';
import type { FieldValue, FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import type { FieldChanges } from '@kinrelay/shared/records/itemEdits';
import type { RecordContent, RecordItem } from '@kinrelay/shared/records/recordContent';
import { isListScope, type FormScope, type ListScope } from '@kinrelay/shared/records/scopes';
import type { FieldErrors } from '@kinrelay/shared/records/validateFields';
import { createPersistedUserStore } from '@/store/createStores';

export interface FormTarget {
  recordId: string;
  scope: FormScope;
  itemId: null;
}

export interface ItemTarget {
  recordId: string;
  scope: ListScope;
  itemId: string;
}

export type DraftTarget = FormTarget | ItemTarget;

/** The edited fields of one form or list item. The other fields keep following the record. */
export interface Draft extends FieldChanges {
  target: DraftTarget;
  errors: FieldErrors;
}

interface DraftState {
  drafts: Record<string, Draft>;
}

export const useDraftStore = createPersistedUserStore<DraftState>('drafts', { drafts: {} });

function getDraftKey({ recordId, scope, itemId }: DraftTarget): string {
  return `${recordId}/${itemId ?? scope}`;
}

export function selectDraft({ drafts }: DraftState, target: DraftTarget): Draft | undefined {
  return drafts[getDraftKey(target)];
}

export function getDraft(target: DraftTarget): Draft {
  return (
    selectDraft(useDraftStore.getState(), target) ?? {
      target,
      fields: {},
      baseFields: {},
      errors: {},
    }
  );
}

export function getSavedItem(
  { forms, lists }: RecordContent,
  { scope, itemId }: DraftTarget
): RecordItem | undefined {
  return isListScope(scope) ? lists[scope]?.items.find(({ id }) => id === itemId) : forms[scope];
}

export function listChangedKeys({ fields, baseFields }: Draft): string[] {
  return Object.keys(fields).filter((key) => !isSameFieldValue(fields[key], baseFields[key]));
}

export function filterKeys<Value>(
  values: Record<string, Value>,
  isKept: (key: string) => boolean
): Record<string, Value> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => isKept(key)));
}

export function saveDraft(draft: Draft): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [getDraftKey(draft.target)]: draft },
  }));
}

export function deleteDraft(target: DraftTarget): void {
  if (selectDraft(useDraftStore.getState(), target)) {
    useDraftStore.setState(({ drafts }) => ({
      drafts: filterKeys(drafts, (key) => key !== getDraftKey(target)),
    }));
  }
}

interface DraftFieldUpdate {
  key: string;
  value: FieldValue;
  /** The fields on screen, which supply the base value at the first edit of `key`. */
  savedFields: FieldValues;
  /** The errors at and below this path are cleared. */
  path: string;
}

export function setDraftField(
  target: DraftTarget,
  { key, value, savedFields, path }: DraftFieldUpdate
): void {
  const draft = getDraft(target);
  const { fields, baseFields, errors } = draft;
  saveDraft({
    ...draft,
    fields: { ...fields, [key]: value },
    baseFields: { [key]: savedFields[key] ?? null, ...baseFields },
    errors: filterKeys(errors, (errorPath) => !`${errorPath}.`.startsWith(`${path}.`)),
  });
}

/** Drops the fields that hold no change, so that they show other people's later edits. */
export function pruneDraft(target: DraftTarget): void {
  const draft = getDraft(target);
  const changedKeys = listChangedKeys(draft);
  if (changedKeys.length === 0) {
    deleteDraft(target);
    return;
  }
  const isChanged = (key: string): boolean => changedKeys.includes(key);
  saveDraft({
    ...draft,
    fields: filterKeys(draft.fields, isChanged),
    baseFields: filterKeys(draft.baseFields, isChanged),
  });
}
