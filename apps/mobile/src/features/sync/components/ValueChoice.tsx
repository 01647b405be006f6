import { isSensitiveField } from '@kinrelay/shared/records/fieldDeclarations';
import type { ChangeAuthor } from '@kinrelay/shared/sync/editConflicts';
import { findFieldDeclaration } from '@kinrelay/shared/sync/fieldDifferences';
import type { ConflictChoice, FieldConflict } from '@kinrelay/shared/sync/mergeFields';
import type { ReactNode } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { formatAuthor } from '../formatAuthor';
import { formatEditedValue } from '../formatEditedValue';
import { FieldValueText, type ItemReference } from './FieldValueText';

const CURRENT_LABEL = 'The saved one';
const EDITED_LABEL = 'Yours';

interface ValueChoiceProps {
  item: ItemReference;
  label: string;
  conflict: FieldConflict & ChangeAuthor;
  editedByName: string;
  choice: ConflictChoice | undefined;
  onChange: (choice: ConflictChoice) => void;
}

export function ValueChoice({
  item,
  label,
  conflict,
  editedByName,
  choice,
  onChange,
}: ValueChoiceProps): ReactNode {
  const { currentValue, editedValue } = conflict;
  const declaration = findFieldDeclaration(item.scope, conflict);
  // A radio button cannot contain a reveal button, so sensitive values stand under the choice.
  const isSensitive = declaration && isSensitiveField(declaration);

  return (
    <>
      <ChoiceGroup<ConflictChoice>
        label={label}
        help="This was changed twice. Which one is right?"
        options={[
          {
            value: 'current',
            label: isSensitive ? CURRENT_LABEL : formatEditedValue(declaration, currentValue),
            description: `Saved in the record by ${formatAuthor(conflict)}.`,
          },
          {
            value: 'edited',
            label: isSensitive ? EDITED_LABEL : formatEditedValue(declaration, editedValue),
            description: `Entered on this phone by ${editedByName}.`,
          },
        ]}
        value={choice}
        onChange={onChange}
      />
      {isSensitive && (
        <>
          <FieldValueText item={item} path={conflict} label={CURRENT_LABEL} value={currentValue} />
          <FieldValueText item={item} path={conflict} label={EDITED_LABEL} value={editedValue} />
        </>
      )}
    </>
  );
}
