import {
  getAnsweredRows,
  getGroupRows,
  type GroupFieldDeclaration,
  type GroupRow,
} from '@kinrelay/shared/records/fieldDeclarations';
import { MAX_GROUP_ROW_COUNT } from '@kinrelay/shared/records/fieldSchemas';
import { capitalizeText } from '@kinrelay/shared/records/formatFields';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/shallow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { createId } from '@/services/createId';
import {
  getEditorValues,
  useEditorValue,
  useFieldError,
  type Editor,
} from '../../hooks/useDraftField';
import { setDraftField } from '../../store/useDraftStore';
import { FieldLabelSuffix } from './FieldLabelSuffix';
import { ScalarField } from './ScalarField';

interface GroupFieldProps {
  editor: Editor;
  groupKey: string;
  declaration: GroupFieldDeclaration;
}

export function GroupField({ editor, groupKey, declaration }: GroupFieldProps): ReactNode {
  const { label, help, rowLabel, fields } = declaration;
  const rowIds = useEditorValue(
    editor,
    useShallow((values) => getGroupRows(values[groupKey]).map(({ id }) => id))
  );
  const error = useFieldError(editor, groupKey);
  const [rowIdToRemove, setRowIdToRemove] = useState<string | null>(null);

  const getRows = (): GroupRow[] => getGroupRows(getEditorValues(editor)[groupKey]);

  function setRows(value: GroupRow[]): void {
    setDraftField(editor.target, {
      key: groupKey,
      value,
      savedFields: editor.savedFields,
      path: groupKey,
    });
  }

  function removeRow(rowId: string | null): void {
    setRows(getRows().filter(({ id }) => id !== rowId));
    setRowIdToRemove(null);
  }

  function handleRemove(rowId: string): void {
    if (getAnsweredRows(getRows()).some(({ id }) => id === rowId)) {
      setRowIdToRemove(rowId);
    } else {
      removeRow(rowId);
    }
  }

  function handleMoveUp(rowIndex: number): void {
    const rows = [...getRows()];
    const movedRows = rows.splice(rowIndex, 1);
    rows.splice(rowIndex - 1, 0, ...movedRows);
    setRows(rows);
  }

  return (
    <FieldFrame label={label} help={help} error={error}>
      {rowIds.map((rowId, rowIndex) => {
        const rowName = `${rowLabel} ${rowIndex + 1}`;
        return (
          <Card key={rowId}>
            <Row gap="xxs">
              <Stack isFlexible>
                <AppText variant="label" color="primary" isHeading>
                  {capitalizeText(rowName)}
                </AppText>
              </Stack>
              {rowIndex > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Move ${rowName} up`}
                  onPress={() => handleMoveUp(rowIndex)}
                />
              )}
              <IconButton
                icon="trash-can-outline"
                label={`Remove ${rowName}`}
                onPress={() => handleRemove(rowId)}
              />
            </Row>
            <FieldLabelSuffix suffix={rowName}>
              <Stack gap="md">
                {Object.entries(fields).map(([key, field]) => (
                  <ScalarField
                    key={key}
                    editor={editor}
                    fieldKey={key}
                    declaration={field}
                    row={{ groupKey, rowId, rowIndex }}
                  />
                ))}
              </Stack>
            </FieldLabelSuffix>
          </Card>
        );
      })}
      {rowIds.length < MAX_GROUP_ROW_COUNT && (
        <Button
          label={`Add ${rowLabel}`}
          icon="plus"
          variant="tonal"
          isCompact
          onPress={() => setRows([...getRows(), { id: createId() }])}
        />
      )}
      <ConfirmDialog
        isOpen={rowIdToRemove !== null}
        title={`Remove this ${rowLabel}?`}
        message={`Everything you wrote for this ${rowLabel} is removed.`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => removeRow(rowIdToRemove)}
        onClose={() => setRowIdToRemove(null)}
      />
    </FieldFrame>
  );
}
