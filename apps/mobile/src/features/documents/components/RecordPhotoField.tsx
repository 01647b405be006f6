/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';

interface RecordPhotoFieldProps {
  record: RecordSnapshot;
}

export function RecordPhotoField(props: RecordPhotoFieldProps): ReactNode {
  return null;
}
