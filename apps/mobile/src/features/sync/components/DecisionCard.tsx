import { getErrorCodeMessage } from '@kinrelay/shared/common/errorMessages';
import { isItemEdit, type QueuedEdit } from '@kinrelay/shared/sync/queuedEdits';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { AppText } from '@/components/ui/AppText';
import { resendEdit } from '../store/editDecisions';
import { DeletionConflict } from './DeletionConflict';
import { DiscardEditButton } from './DiscardEditButton';
import { EditDetails } from './EditDetails';
import { QueuedEditCard } from './QueuedEditCard';
import { ValueConflicts } from './ValueConflicts';

interface DecisionCardProps {
  entry: QueuedEdit;
}

/** A conflicted or refused edit, with the choices that settle it. */
export function DecisionCard({ entry }: DecisionCardProps): ReactNode {
  const { recordId, edit, status, title } = entry;
  if (status.state === 'conflicted' && isItemEdit(edit)) {
    const { conflict } = status;
    const Conflict =
      conflict.deletion || edit.type === 'deleteItem' ? DeletionConflict : ValueConflicts;
    return (
      <QueuedEditCard entry={entry}>
        <Conflict entry={entry} edit={edit} conflict={conflict} />
      </QueuedEditCard>
    );
  }
  return (
    status.state === 'refused' && (
      <QueuedEditCard entry={entry}>
        <Notice
          tone="error"
          title="Not saved"
          message={getErrorCodeMessage(status.code, status.details)}
        />
        <EditDetails recordId={recordId} edit={edit} />
        <AppText variant="caption">Touch and hold any text to copy it.</AppText>
        <Row isWrapping>
          {status.code !== 'access_ended' && (
            <Button
              label="Try again"
              accessibilityLabel={`Try again: ${title}`}
              variant="tonal"
              isCompact
              onPress={() => resendEdit(entry, edit)}
            />
          )}
          <DiscardEditButton entry={entry} label="Discard" />
        </Row>
      </QueuedEditCard>
    )
  );
}
