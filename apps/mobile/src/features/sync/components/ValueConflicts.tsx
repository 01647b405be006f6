import { rebaseEdit } from '@kinrelay/shared/sync/editConflicts';
import { getFieldPathKey } from '@kinrelay/shared/sync/fieldDifferences';
import { getFieldLabel } from '@kinrelay/shared/sync/getFieldLabel';
import type { ConflictChoice } from '@kinrelay/shared/sync/mergeFields';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { discardEdit, resendEdit } from '../store/editDecisions';
import type { ConflictProps } from './ConflictProps';
import { DiscardEditButton } from './DiscardEditButton';
import { EditDetails } from './EditDetails';
import { ValueChoice } from './ValueChoice';

/** Asks which value to keep in each field that two people changed. Nothing is preselected. */
export function ValueConflicts({ entry, edit, conflict }: ConflictProps): ReactNode {
  const { recordId, title } = entry;
  const [choices, setChoices] = useState<Record<string, ConflictChoice>>({});
  const isDecided = conflict.conflicts.every((path) => choices[getFieldPathKey(path)]);
  const remainingEdit = rebaseEdit(edit, conflict, () => 'current');
  const hasOtherChanges = 'fields' in remainingEdit && Object.keys(remainingEdit.fields).length > 0;

  function handleSave(): Promise<void> {
    const decidedEdit = rebaseEdit(
      edit,
      conflict,
      (path) => choices[getFieldPathKey(path)] ?? 'current'
    );
    const isAnyValueKept = hasOtherChanges || Object.values(choices).includes('edited');
    return isAnyValueKept ? resendEdit(entry, decidedEdit) : discardEdit(entry);
  }

  return (
    <>
      {conflict.conflicts.map((fieldConflict) => {
        const pathKey = getFieldPathKey(fieldConflict);
        return (
          <ValueChoice
            key={pathKey}
            item={{ recordId, ...edit }}
            label={getFieldLabel(edit.scope, fieldConflict, [conflict.currentFields])}
            conflict={fieldConflict}
            editedByName={conflict.editedByName}
            choice={choices[pathKey]}
            onChange={(choice) => setChoices({ ...choices, [pathKey]: choice })}
          />
        );
      })}
      {hasOtherChanges && (
        <>
          <AppText variant="label">Your other changes are saved with it</AppText>
          <EditDetails recordId={recordId} edit={remainingEdit} />
        </>
      )}
      <Button
        label="Save my choice"
        accessibilityLabel={`Save my choice: ${title}`}
        isDisabled={!isDecided}
        onPress={handleSave}
      />
      {hasOtherChanges && <DiscardEditButton entry={entry} label="Discard all of my changes" />}
    </>
  );
}
