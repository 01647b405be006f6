/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';

interface SuccessorSetupProps {
  record: RecordSnapshot;
}

/** The body of wizard step 6. */
export function SuccessorSetup(props: SuccessorSetupProps): ReactNode {
  return null;
}
