import { getMemberName } from '@kinrelay/shared/members/memberStatus';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { createRecordKey } from '../syncRecordKeys';

interface NewRecordKeyNoticeProps {
  record: RecordSnapshot;
}

/** For an owner who replaced their key pair, and so has no copy of the record key. */
export function NewRecordKeyNotice({ record }: NewRecordKeyNoticeProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const creation = useMutation({
    mutationFn: () => createRecordKey(record),
    onSuccess: () => setIsDialogOpen(false),
  });
  const holder = record.members.find(
    ({ role, hasRecordKey }) => role === 'successor' && hasRecordKey
  );
  return (
    <>
      <Notice
        tone="warning"
        icon="key-outline"
        title="Protected numbers are unavailable to you"
        message={
          holder
            ? `${getMemberName(holder)} still has the key. Ask them to request emergency access. Approve it, let them share the key with you, then end their access.`
            : 'Their key was lost with your old personal key. Everything else in the record is safe.'
        }
        action={{ label: 'Start a new key', onPress: () => setIsDialogOpen(true) }}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Start a new key?"
        message="Nobody will be able to read the member numbers, account numbers and codes saved so far. You will need to enter them again."
        confirmLabel="Start over with a new key"
        isDestructive
        isLoading={creation.isPending}
        error={creation.error}
        onConfirm={creation.mutate}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
