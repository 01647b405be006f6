import { rebaseEdit } from '@kinrelay/shared/sync/editConflicts';
import { getFieldPathKey } from '@kinrelay/shared/sync/fieldDifferences';
import { getFieldLabel } from '@kinrelay/shared/sync/getFieldLabel';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { formatAuthor } from '../formatAuthor';
import { discardEdit, resendEdit } from '../store/editDecisions';
import type { ConflictProps } from './ConflictProps';
import { DiscardEditButton } from './DiscardEditButton';
import { EditDetails } from './EditDetails';
import { FieldValueText } from './FieldValueText';

/** One person deleted an item while another changed it. */
export function DeletionConflict({ entry, edit, conflict }: ConflictProps): ReactNode {
  const { recordId, title } = entry;
  const handleResend = (): Promise<void> => resendEdit(entry, rebaseEdit(edit, conflict));

  if (conflict.deletion) {
    return (
      <>
        <Notice
          tone="warning"
          message={`This was deleted by ${formatAuthor(conflict.deletion)}, before your change arrived.`}
        />
        <EditDetails recordId={recordId} edit={edit} />
        <Row isWrapping>
          <Button
            label="Restore with my change"
            accessibilityLabel={`Restore with my change: ${title}`}
            variant="tonal"
            isCompact
            onPress={handleResend}
          />
          <DiscardEditButton entry={entry} label="Leave deleted" />
        </Row>
      </>
    );
  }
  return (
    <>
      <Notice tone="warning" message="You deleted this, but it has a change you had not seen." />
      {conflict.conflicts.map((change) => (
        <FieldValueText
          key={getFieldPathKey(change)}
          item={{ recordId, ...edit }}
          path={change}
          label={`${getFieldLabel(edit.scope, change, [conflict.currentFields])}, saved by ${formatAuthor(change)}`}
          value={change.currentValue}
        />
      ))}
      <Row isWrapping>
        <Button
          label="Keep it"
          accessibilityLabel={`Keep it: ${title}`}
          variant="tonal"
          isCompact
          onPress={() => discardEdit(entry)}
        />
        <Button
          label="Delete anyway"
          accessibilityLabel={`Delete anyway: ${title}`}
          variant="text"
          tone="error"
          isCompact
          onPress={handleResend}
        />
      </Row>
    </>
  );
}
