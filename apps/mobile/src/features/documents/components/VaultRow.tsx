import { getErrorCodeMessage } from '@kinrelay/shared/common/errorMessages';
import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { enqueueEdit } from '@/store/enqueueEdit';
import type { QueuedUpload } from '@/store/useUploadQueueStore';
import { DocumentRow } from './DocumentRow';
import { THUMBNAIL_SIZE } from './DocumentThumbnail';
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
    <ListRow
      title={entry.title}
      leading={<IconTile icon="shield-alert-outline" tone="error" size={THUMBNAIL_SIZE} />}
      trailing={
        <IconButton
          icon="close"
          label={`Dismiss ${entry.title}`}
          onPress={() => enqueueEdit(record.id, { type: 'deleteDocument', documentId: entry.id })}
        />
      }
    >
      <AppText variant="secondary" color="error">
        {getErrorCodeMessage(entry.rejectionReason)}
      </AppText>
    </ListRow>
  );
}
