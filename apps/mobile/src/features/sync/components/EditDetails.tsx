import { NONE_KNOWN_TEXT, NOT_ANSWERED_TEXT } from '@kinrelay/shared/records/formatFields';
import { isItemEdit, type RecordEdit } from '@kinrelay/shared/sync/queuedEdits';
import type { ReactNode } from 'react';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { FieldChangeList } from './FieldChangeList';

interface EditDetailsProps {
  recordId: string;
  edit: RecordEdit;
}

/** Shows what `edit` changes. The title of a reminder or document edit already says all of it. */
export function EditDetails({ recordId, edit }: EditDetailsProps): ReactNode {
  if (!isItemEdit(edit)) {
    return null;
  }
  switch (edit.type) {
    case 'deleteItem':
      return <LabelledValue label="Your change" value="Delete this entry" />;
    case 'setNoneKnown':
      return (
        <LabelledValue
          label="Your answer"
          value={edit.isNoneKnown ? NONE_KNOWN_TEXT : NOT_ANSWERED_TEXT}
        />
      );
    default:
      return <FieldChangeList item={{ recordId, ...edit }} changes={{ baseFields: {}, ...edit }} />;
  }
}
