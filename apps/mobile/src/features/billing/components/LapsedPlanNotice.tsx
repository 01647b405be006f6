/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';

interface LapsedPlanNoticeProps {
  record: RecordSnapshot;
}

/** Renders nothing while the plan is active. */
export function LapsedPlanNotice(props: LapsedPlanNoticeProps): ReactNode {
  return null;
}
