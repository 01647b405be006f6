/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';

interface ReprintNoticeProps {
  record: RecordSnapshot;
}

export function ReprintNotice(props: ReprintNoticeProps): ReactNode {
  return null;
}
