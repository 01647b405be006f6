import { getItemTitle } from '@kinrelay/shared/records/formatFields';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import {
  getSavedItem,
  selectDraft,
  useDraftStore,
  type ItemTarget,
} from '../../store/useDraftStore';

interface UnfinishedItemNoticeProps {
  record: RecordSnapshot;
  target: ItemTarget;
  onResume: () => void;
}

export function UnfinishedItemNotice({
  record,
  target,
  onResume,
}: UnfinishedItemNoticeProps): ReactNode {
  const savedFields = getSavedItem(record, target)?.fields;
  const title = useDraftStore((state) =>
    getItemTitle(target.scope, { ...savedFields, ...selectDraft(state, target)?.fields })
  );
  return (
    <Notice
      tone="warning"
      icon="pencil-outline"
      title={`Draft: ${title}`}
      message={`No one else sees ${savedFields ? 'your changes' : 'it'} until you tap Done.`}
      action={{ label: 'Finish draft', onPress: onResume }}
    />
  );
}
