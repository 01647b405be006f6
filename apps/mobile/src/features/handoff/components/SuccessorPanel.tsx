/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';

interface SuccessorPanelProps {
  record: RecordSnapshot;
}

/** What a successor sees on the record overview, before and after release. */
export function SuccessorPanel(props: SuccessorPanelProps): ReactNode {
  return null;
}
