import { canReadField } from '../members/filterRecordContent';
import {
  getAnsweredRows,
  isAnswered,
  isFieldApplicable,
  isSensitiveField,
  type FieldDeclarations,
  type FieldEntry,
  type FieldValues,
} from '../records/fieldDeclarations';
import {
  formatFieldValue,
  NONE_KNOWN_TEXT,
  NOT_ANSWERED_TEXT,
  NOT_SHARED_TEXT,
} from '../records/formatFields';
import type { ItemList } from '../records/recordContent';
import { listContentFields } from '../records/scopeFields';
import { SCOPE_LABELS, type FormScope } from '../records/scopes';
import type { DocumentBlock, SectionSource } from './documentModel';
import { buildEntry, buildMissingBlock, buildPhrase, fillEmptyBlocks } from './blockBuilders';
import { getPrintedLabel } from './printedLabels';

/** Fields that are printed even while unanswered, because silence would read as "no". */
const ALWAYS_SHOWN_KEYS: Partial<Record<FormScope, string[]>> = {
  identity: ['diagnosis'],
  safety: ['elopement', 'choking', 'supervision'],
  communication: ['primaryMethod', 'painIndicators'],
};

function isPrintable([key, declaration]: FieldEntry, fields: FieldValues): boolean {
  return (
    isAnswered(fields[key]) &&
    isFieldApplicable(declaration, fields) &&
    !isSensitiveField(declaration)
  );
}

/** Builds an entry for a group row or list item, titled by its first short text or choice. */
export function buildFieldsEntry(
  declarations: FieldDeclarations,
  fields: FieldValues
): DocumentBlock {
  const entries = Object.entries(declarations).filter((entry) => isPrintable(entry, fields));
  const titleEntry =
    entries.find(([, { type }]) => type === 'text') ??
    entries.find(([, { type }]) => type === 'enum');
  const title = titleEntry ? formatFieldValue(titleEntry[1], fields[titleEntry[0]]) : 'Not named';
  const phrases = entries
    .filter((entry) => entry !== titleEntry)
    .map(([key, declaration]) =>
      buildPhrase(formatFieldValue(declaration, fields[key]), {
        label: declaration.label,
        calleeName: declaration.type === 'phone' ? String(fields[key]) : undefined,
      })
    );
  return buildEntry(
    title,
    phrases.map((phrase) => [phrase])
  );
}

function buildFieldBlocks(
  label: string,
  [key, declaration]: FieldEntry,
  fields: FieldValues
): DocumentBlock[] {
  if (declaration.type === 'group') {
    const rows = getAnsweredRows(fields[key]);
    return [
      { type: 'subheading', text: label },
      ...rows.map((row) => buildFieldsEntry(declaration.fields, row)),
    ];
  }
  const text = formatFieldValue(declaration, fields[key]).trim();
  return [
    { type: 'fact', label, text, calleeName: declaration.type === 'phone' ? text : undefined },
  ];
}

/** Builds the blocks of the fields of `scope` that `includesField` selects. None is sensitive. */
export function buildFormBlocks(
  { forms, permissions }: SectionSource,
  scope: FormScope,
  includesField: (entry: FieldEntry) => boolean = () => true
): DocumentBlock[] {
  const fields: FieldValues = forms[scope]?.fields ?? {};
  const entries = listContentFields(scope).filter(includesField);
  const selectionLabel = (entries.length === 1 && entries[0]?.[1].label) || SCOPE_LABELS[scope];
  if (!entries.some(([, declaration]) => canReadField(permissions, scope, declaration))) {
    return [{ type: 'fact', label: selectionLabel, text: NOT_SHARED_TEXT, emphasis: 'missing' }];
  }
  if (fields.isNotApplicable) {
    return [{ type: 'fact', label: selectionLabel, text: 'Does not apply' }];
  }

  // Groups come last, so that no single field appears to be under a group's subheading.
  entries.sort(
    ([, first], [, second]) => Number(first.type === 'group') - Number(second.type === 'group')
  );
  return entries.flatMap((entry): DocumentBlock[] => {
    const [key] = entry;
    const label = getPrintedLabel(scope, entry);
    if (isPrintable(entry, fields)) {
      return buildFieldBlocks(label, entry, fields);
    }
    return ALWAYS_SHOWN_KEYS[scope]?.includes(key)
      ? [{ type: 'fact', label, text: NOT_ANSWERED_TEXT, emphasis: 'missing' }]
      : [];
  });
}

/** Returns `itemBlocks`, or a block that says why `list` has none. */
export function fillListBlocks(
  list: ItemList | undefined,
  itemBlocks: DocumentBlock[]
): DocumentBlock[] {
  if (!list) {
    return [buildMissingBlock(NOT_SHARED_TEXT)];
  }
  if (list.isNoneKnown && itemBlocks.length === 0) {
    return [{ type: 'paragraph', text: NONE_KNOWN_TEXT, emphasis: 'strong' }];
  }
  return fillEmptyBlocks(itemBlocks);
}
