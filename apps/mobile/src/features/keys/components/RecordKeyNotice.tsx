/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';

interface RecordKeyNoticeProps {
  record: RecordSnapshot;
}

/** The remaining key step, for the owner or a member, on the record overview. */
export function RecordKeyNotice(props: RecordKeyNoticeProps): ReactNode {
  return null;
}
