import { getErrorCodeMessage } from '@kinrelay/shared/common/errorMessages';
import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { enqueueEdit } from '@/store/enqueueEdit';
import type { QueuedUpload } from '@/store/useUploadQueueStore';
import { DocumentRow } from './DocumentRow';
import { FailedFileRow } from './FailedFileRow';
import { UploadRow } from './UploadRow';

export type VaultEntry = VaultDocument | QueuedUpload;

interface VaultRowProps {
  record: RecordSnapshot;
  entry: VaultEntry;
}

export function VaultRow({ record, entry }: VaultRowProps): ReactNode {
  if ('metadata' in entry) {
    return <UploadRow upload={entry} />;
  }
  if (!entry.rejectionReason) {
    return <DocumentRow record={record} document={entry} />;
  }
  return (
    <FailedFileRow
      title={entry.title}
      onDismiss={() => enqueueEdit(record.id, { type: 'deleteDocument', documentId: entry.id })}
    >
      <Notice tone="error" message={getErrorCodeMessage(entry.rejectionReason)} />
    </FailedFileRow>
  );
}
