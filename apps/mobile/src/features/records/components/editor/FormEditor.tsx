import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { getScopeFields } from '@kinrelay/shared/records/scopeFields';
import type { FormScope } from '@kinrelay/shared/records/scopes';
import type { ReactNode } from 'react';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Stack } from '@/components/ui/Stack';
import { RecordPhotoField } from '@/features/documents/components/RecordPhotoField';
import { useDraftField, type Editor } from '../../hooks/useDraftField';
import { useFormAutosave } from '../../hooks/useFormAutosave';
import { EditorFields } from './EditorFields';

interface FormEditorProps {
  record: RecordSnapshot;
  scope: FormScope;
}

/** The form for identity, safety or any section. It saves by itself. */
export function FormEditor({ record, scope }: FormEditorProps): ReactNode {
  const editor: Editor = {
    record,
    target: { recordId: record.id, scope, itemId: null },
    savedFields: record.forms[scope]?.fields ?? {},
  };
  const notApplicableField = useDraftField(editor, 'isNotApplicable');
  const isNotApplicable = notApplicableField.value === true;
  useFormAutosave(record.id, scope);

  return (
    <Stack gap="lg">
      {scope === 'identity' && <RecordPhotoField record={record} />}
      {'isNotApplicable' in getScopeFields(scope) && (
        <CheckboxRow
          label="Does not apply"
          description={
            isNotApplicable ? 'Any answers are kept, but hidden from readers.' : undefined
          }
          isChecked={isNotApplicable}
          onChange={(isChecked) => notApplicableField.setValue(isChecked || null)}
        />
      )}
      {!isNotApplicable && <EditorFields editor={editor} />}
    </Stack>
  );
}
