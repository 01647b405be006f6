/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';

interface NextReminderLineProps {
  record: RecordSnapshot;
}

export function NextReminderLine(props: NextReminderLineProps): ReactNode {
  return null;
}
