import { ACCOUNT_DELETION_DELAY_DAYS } from '@kinrelay/shared/settings/settingsSchemas';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { runWithReverification } from '@/features/auth/reverification';
import { requestAccountDeletion } from '@/services/api/endpoints/settings';
import { useRecords } from '@/store/recordSelectors';
import { refreshUser, useSessionStore } from '@/store/useSessionStore';
import { DeletionNotice } from '../components/DeletionNotice';

export function DeleteAccountScreen(): ReactNode {
  const navigation = useNavigation();
  const isScheduled = useSessionStore((state) => Boolean(state.user?.deletionDueAt));
  const recordNames = useRecords()
    .filter((record) => record.permissions.role === 'owner')
    .map((record) => record.name);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => runWithReverification(requestAccountDeletion),
    onSuccess: refreshUser,
  });
  const losses =
    recordNames.length > 0
      ? `Your account, and the records and documents of ${recordNames.join(', ')}, will be gone for good, for everyone.`
      : 'Your account and your place in every circle will be gone for good.';

  function handleConfirm(): void {
    setIsConfirming(false);
    deletion.mutate();
  }

  return (
    <Screen
      title="Delete account"
      footer={
        !isScheduled && (
          <>
            <ErrorNotice error={deletion.error} />
            <Button
              label="Delete my account"
              tone="error"
              isLoading={deletion.isPending}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )
      }
    >
      <DeletionNotice />
      <RowCard>
        <ListRow
          title="What is deleted"
          description={losses}
          icon="trash-can-outline"
          tone="error"
        />
        <ListRow
          title={`You have ${ACCOUNT_DELETION_DELAY_DAYS} days to change your mind`}
          description="Nothing is removed before then."
          icon="timer-sand"
          tone="warning"
        />
        <ListRow
          title="Your successors are told"
          description="If one of them has been given a record, the deletion waits until you end their access."
          icon="account-group-outline"
        />
      </RowCard>
      <Button
        label="Export my data first"
        variant="outlined"
        icon="tray-arrow-down"
        onPress={() => navigation.navigate('DataExport')}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete your account?"
        message={losses}
        confirmLabel={`Delete in ${ACCOUNT_DELETION_DELAY_DAYS} days`}
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
