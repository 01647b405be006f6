import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { QueuedUpload } from '@/store/useUploadQueueStore';
import { removeUpload } from '../store/uploadQueue';
import { THUMBNAIL_SIZE } from './DocumentThumbnail';
import { UploadStatusView } from './UploadStatusView';

interface UploadRowProps {
  upload: QueuedUpload;
}

export function UploadRow({ upload }: UploadRowProps): ReactNode {
  const { id, metadata, status } = upload;
  const isRefused = status.state === 'refused';
  return (
    <ListRow
      title={metadata.title}
      leading={
        <IconTile
          icon={isRefused ? 'file-alert-outline' : 'cloud-upload-outline'}
          tone={isRefused ? 'error' : 'info'}
          size={THUMBNAIL_SIZE}
        />
      }
      trailing={
        status.state !== 'acknowledged' && (
          <IconButton
            icon="close"
            label={`${isRefused ? 'Dismiss' : 'Cancel upload of'} ${metadata.title}`}
            onPress={() => removeUpload(id)}
          />
        )
      }
    >
      <UploadStatusView upload={upload} />
    </ListRow>
  );
}
