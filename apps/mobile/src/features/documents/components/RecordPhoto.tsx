/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';

interface RecordPhotoProps {
  record: RecordSnapshot;
  size?: number;
}

export function RecordPhoto(props: RecordPhotoProps): ReactNode {
  return null;
}
