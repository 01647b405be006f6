import {
  getGroupRows,
  isFieldApplicable,
  type FieldDeclaration,
  type FieldValue,
  type FieldValues,
  type ScalarValue,
} from '@kinrelay/shared/records/fieldDeclarations';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import {
  getDraft,
  selectDraft,
  setDraftField,
  useDraftStore,
  type DraftTarget,
} from '../store/useDraftStore';

/** What every field of one open form or list item shares. */
export interface Editor {
  record: RecordSnapshot;
  target: DraftTarget;
  savedFields: FieldValues;
}

export interface RowLocation {
  groupKey: string;
  rowId: string;
  rowIndex: number;
}

interface DraftField {
  value: ScalarValue;
  error: string | undefined;
  setValue: (value: ScalarValue) => void;
}

/** Subscribes to one part of the values on screen. `select` must return a stable value. */
export function useEditorValue<Value>(
  { target, savedFields }: Editor,
  select: (values: FieldValues) => Value
): Value {
  return useDraftStore((state) =>
    select({ ...savedFields, ...selectDraft(state, target)?.fields })
  );
}

export function getEditorValues({ target, savedFields }: Editor): FieldValues {
  return { ...savedFields, ...getDraft(target).fields };
}

export function useIsFieldApplicable(editor: Editor, declaration: FieldDeclaration): boolean {
  return useEditorValue(editor, (values) => isFieldApplicable(declaration, values));
}

export function useFieldError({ target }: Editor, path: string): string | undefined {
  return useDraftStore((state) => selectDraft(state, target)?.errors[path]);
}

function getScalarValue(value: FieldValue | undefined): ScalarValue {
  return value === undefined || Array.isArray(value) ? null : value;
}

/** Binds one field, at the top level or in `row`, so that typing re-renders only that field. */
export function useDraftField(editor: Editor, fieldKey: string, row?: RowLocation): DraftField {
  const { target, savedFields } = editor;
  const path = row ? `${row.groupKey}.${row.rowIndex}.${fieldKey}` : fieldKey;
  const error = useFieldError(editor, path);
  const currentValue = useEditorValue(editor, (values) => {
    const siblings = row
      ? getGroupRows(values[row.groupKey]).find(({ id }) => id === row.rowId)
      : values;
    return getScalarValue(siblings?.[fieldKey]);
  });

  function setValue(value: ScalarValue): void {
    if (!row) {
      setDraftField(target, { key: fieldKey, value, savedFields, path });
      return;
    }
    const rows = getGroupRows(getEditorValues(editor)[row.groupKey]).map((groupRow) =>
      groupRow.id === row.rowId ? { ...groupRow, [fieldKey]: value } : groupRow
    );
    setDraftField(target, { key: row.groupKey, value: rows, savedFields, path });
  }

  return { value: currentValue, error, setValue };
}
