import { isAnswered, type FieldValues } from './fieldDeclarations';
import type { ItemList, RecordContent } from './recordContent';
import { listContentFields } from './scopeFields';
import { isListScope, type RecordScope } from './scopes';

export type Completion = 'empty' | 'partial' | 'complete' | 'notApplicable';

const ESSENTIAL_CONTACT_KINDS = ['emergency', 'pcp', 'pharmacy'] as const;

/** A form is complete when its core fields are answered; a list, with a current item or "None known". */
export function getScopeCompletion(
  { forms, lists }: RecordContent,
  scope: RecordScope
): Completion {
  if (isListScope(scope)) {
    const { items, isNoneKnown }: ItemList = lists[scope] ?? { items: [], isNoneKnown: false };
    const isComplete =
      scope === 'contacts'
        ? ESSENTIAL_CONTACT_KINDS.every((kind) => items.some(({ fields }) => fields.kind === kind))
        : isNoneKnown || items.some(({ fields }) => !fields.isStopped);
    if (isComplete) {
      return 'complete';
    }
    return items.length > 0 ? 'partial' : 'empty';
  }

  const values: FieldValues = forms[scope]?.fields ?? {};
  if (values.isNotApplicable) {
    return 'notApplicable';
  }
  const entries = listContentFields(scope);
  // Many people go by their full name, so an empty `preferredName` is not a missing answer.
  const coreEntries = entries.filter(
    ([key, { isCoreField }]) => isCoreField && key !== 'preferredName'
  );
  if (coreEntries.every(([key]) => isAnswered(values[key]))) {
    return 'complete';
  }
  return entries.some(([key]) => isAnswered(values[key])) ? 'partial' : 'empty';
}
