import {
  getItemSummary,
  getItemTitle,
  NONE_KNOWN_TEXT,
  NOT_ANSWERED_TEXT,
  NOT_SHARED_TEXT,
} from '@kinrelay/shared/records/formatFields';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { sortItems } from '@kinrelay/shared/records/sortItems';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

interface AllergyNoticeProps {
  record: RecordSnapshot;
}

/** The record's allergies, repeated where food is described. */
export function AllergyNotice({ record }: AllergyNoticeProps): ReactNode {
  const { allergies } = record.lists;
  if (!allergies) {
    return (
      <Notice tone="warning" icon="lock-outline" title="Allergies" message={NOT_SHARED_TEXT} />
    );
  }
  if (allergies.items.length === 0) {
    return allergies.isNoneKnown ? (
      <Notice tone="neutral" title="Allergies" message={NONE_KNOWN_TEXT} />
    ) : (
      <Notice tone="warning" title="Allergies" message={NOT_ANSWERED_TEXT} />
    );
  }
  const lines = sortItems('allergies', allergies.items).map(({ fields }) =>
    [getItemTitle('allergies', fields), getItemSummary('allergies', fields)]
      .filter(Boolean)
      .join(' · ')
  );
  return <Notice tone="warning" title="Allergies" message={lines.join('\n')} />;
}
