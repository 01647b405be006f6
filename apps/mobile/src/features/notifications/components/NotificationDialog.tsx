import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { InboxNotification } from '@kinrelay/shared/notifications/notificationSchemas';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useOpenLinkPath } from '../hooks/useOpenLinkPath';

interface NotificationDialogProps {
  notification: InboxNotification;
  isOpen: boolean;
  onClose: () => void;
}

export function NotificationDialog({
  notification,
  isOpen,
  onClose,
}: NotificationDialogProps): ReactNode {
  const { title, paragraphs, createdAt, linkPath } = notification;
  const openLinkPath = useOpenLinkPath();
  return (
    <Dialog isOpen={isOpen} title={title} onClose={onClose}>
      <AppText variant="secondary">{formatDateTime(createdAt)}</AppText>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index}>{paragraph}</AppText>
      ))}
      {linkPath && linkPath !== 'inbox' ? (
        <Button
          label="Open"
          onPress={() => {
            onClose();
            openLinkPath(linkPath);
          }}
        />
      ) : null}
    </Dialog>
  );
}
