import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { StatusPill } from '@/components/ui/StatusPill';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useConnectivityStore } from '@/store/useConnectivityStore';
import { setUploadStatus, type QueuedUpload } from '@/store/useUploadQueueStore';
import { useActiveUploadStore } from '../store/sendQueuedUploads';

export const SCANNING_PILL = {
  label: 'Checking for viruses',
  tone: 'info',
  icon: 'shield-search',
} as const;

interface UploadStatusViewProps {
  upload: QueuedUpload;
}

export function UploadStatusView({ upload }: UploadStatusViewProps): ReactNode {
  const { id, metadata, status } = upload;
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const progress = useActiveUploadStore((state) => (state.uploadId === id ? state.progress : null));
  useAnnouncement(status.state === 'refused' ? status.reason : undefined);

  if (status.state === 'acknowledged') {
    return <StatusPill {...SCANNING_PILL} />;
  }
  if (status.state === 'refused') {
    return (
      <Stack gap="xs">
        <AppText variant="secondary" color="error">
          {status.reason}
        </AppText>
        {status.canRetry && (
          <Button
            label="Try again"
            accessibilityLabel={`Try again, ${metadata.title}`}
            variant="tonal"
            isCompact
            onPress={() => setUploadStatus(id, { state: 'waiting', failureCount: 0 })}
          />
        )}
      </Stack>
    );
  }
  if (progress !== null) {
    return (
      <Stack gap="xxs">
        <AppText variant="secondary">Uploading, {Math.round(progress * 100)}%</AppText>
        <ProgressBar label={`Uploading ${metadata.title}`} progress={progress} />
      </Stack>
    );
  }
  if (!isOnline) {
    return <StatusPill label="Waiting for a connection" tone="warning" icon="cloud-off-outline" />;
  }
  const label = status.failureCount > 0 ? 'Interrupted, will try again' : 'Waiting to upload';
  return <StatusPill label={label} tone="neutral" icon="clock-outline" />;
}
