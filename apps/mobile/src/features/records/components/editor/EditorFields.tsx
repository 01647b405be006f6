import {
  isAnswered,
  type FieldDeclaration,
  type FieldEntry,
} from '@kinrelay/shared/records/fieldDeclarations';
import { listContentFields } from '@kinrelay/shared/records/scopeFields';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { getEditorValues, useIsFieldApplicable, type Editor } from '../../hooks/useDraftField';
import { GroupField } from './GroupField';
import { ScalarField } from './ScalarField';

interface DeclaredFieldProps {
  editor: Editor;
  fieldKey: string;
  declaration: FieldDeclaration;
}

function DeclaredField({ editor, fieldKey, declaration }: DeclaredFieldProps): ReactNode {
  if (!useIsFieldApplicable(editor, declaration)) {
    return null;
  }
  return declaration.type === 'group' ? (
    <GroupField editor={editor} groupKey={fieldKey} declaration={declaration} />
  ) : (
    <ScalarField editor={editor} fieldKey={fieldKey} declaration={declaration} />
  );
}

interface EditorFieldsProps {
  editor: Editor;
  isInitiallyExpanded?: boolean;
}

/** The core fields and the details already answered, with the rest behind "Add more detail". */
export function EditorFields({
  editor,
  isInitiallyExpanded = false,
}: EditorFieldsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  // The layout follows the values at opening, so that no field moves while it is edited.
  const [initialValues] = useState(() => getEditorValues(editor));

  const entries = listContentFields(editor.target.scope);
  const coreEntries = entries.filter(([, { isCoreField }]) => isCoreField);
  const detailEntries = entries.filter(([, { isCoreField }]) => !isCoreField);
  // A required detail, such as the time zone, is filled in by the app and not by the family.
  const isShownAtOpening = ([key, { isRequired }]: FieldEntry): boolean =>
    isInitiallyExpanded || (!isRequired && isAnswered(initialValues[key]));
  const hiddenEntries = detailEntries.filter((entry) => !isShownAtOpening(entry));
  const visibleEntries = [
    ...coreEntries,
    ...detailEntries.filter(isShownAtOpening),
    ...(isExpanded ? hiddenEntries : []),
  ];

  return (
    <Stack gap="lg">
      {visibleEntries.map(([key, declaration]) => (
        <DeclaredField key={key} editor={editor} fieldKey={key} declaration={declaration} />
      ))}
      {!isExpanded && hiddenEntries.length > 0 && (
        <Button
          label="Add more detail"
          icon="chevron-down"
          variant="outlined"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Stack>
  );
}
