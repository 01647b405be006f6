import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { QueuedUpload } from '@/store/useUploadQueueStore';
import { removeUpload } from '../store/uploadQueue';
import { THUMBNAIL_SIZE } from './DocumentThumbnail';
import { FailedFileRow } from './FailedFileRow';
import { UploadStatusView } from './UploadStatusView';

interface UploadRowProps {
  upload: QueuedUpload;
}

export function UploadRow({ upload }: UploadRowProps): ReactNode {
  const { id, metadata, status } = upload;
  if (status.state === 'refused') {
    return (
      <FailedFileRow title={metadata.title} onDismiss={() => removeUpload(id)}>
        <UploadStatusView upload={upload} />
      </FailedFileRow>
    );
  }
  return (
    <ListRow
      title={metadata.title}
      leading={<IconTile icon="cloud-upload-outline" tone="info" size={THUMBNAIL_SIZE} />}
      trailing={
        status.state === 'waiting' && (
          <IconButton
            icon="close"
            label={`Cancel upload of ${metadata.title}`}
            onPress={() => removeUpload(id)}
          />
        )
      }
    >
      <UploadStatusView upload={upload} />
    </ListRow>
  );
}
