import type { KeyRecipient } from '@kinrelay/shared/keys/keySchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { deliverRecordKey } from '../syncRecordKeys';

interface KeyConfirmationNoticeProps {
  record: RecordSnapshot;
  recipient: KeyRecipient;
}

export function KeyConfirmationNotice({
  record,
  recipient,
}: KeyConfirmationNoticeProps): ReactNode {
  const { displayName } = recipient;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const delivery = useMutation({
    mutationFn: () => deliverRecordKey(record, recipient, { isConfirmed: true }),
    onSuccess: () => setIsDialogOpen(false),
  });
  return (
    <>
      <Notice
        tone="warning"
        icon="key-outline"
        title={`${displayName} needs the key again`}
        message="They replaced a lost personal key, and cannot open protected numbers until you confirm."
        action={{ label: 'Review', onPress: () => setIsDialogOpen(true) }}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={`Was it really ${displayName}?`}
        message="Call them or ask in person. If someone else got into their account, sharing the key would show that person member and account numbers."
        confirmLabel="Yes, share the key"
        isLoading={delivery.isPending}
        error={delivery.error}
        onConfirm={delivery.mutate}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
