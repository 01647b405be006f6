/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import type { ReactNode } from 'react';

interface LinkedDocumentsProps {
  record: RecordSnapshot;
  scope: RecordScope;
}

export function LinkedDocuments(props: LinkedDocumentsProps): ReactNode {
  return null;
}
