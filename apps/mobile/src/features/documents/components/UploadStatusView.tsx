import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { StatusPill } from '@/components/ui/StatusPill';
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

  if (status.state === 'acknowledged') {
    return <StatusPill {...SCANNING_PILL} />;
  }
  if (status.state === 'refused') {
    const retryAction = {
      label: 'Try again',
      onPress: () => setUploadStatus(id, { state: 'waiting', failureCount: 0 }),
    };
    return (
      <Notice
        tone="error"
        message={status.reason}
        action={status.canRetry ? retryAction : undefined}
      />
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
