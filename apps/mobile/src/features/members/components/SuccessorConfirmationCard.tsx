import { decryptKeyChallenge } from '@kinrelay/shared/keys/keyChallenge';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { runWithReverification } from '@/features/auth/reverification';
import { loadPrivateKey } from '@/features/keys/loadRecordKey';
import { confirmSuccessor, fetchKeyChallenge } from '@/services/api/endpoints/members';
import { syncRecord } from '@/store/syncRecords';
import { useSessionStore } from '@/store/useSessionStore';
import { LeaveCircleButton } from './LeaveCircleButton';
import { PromptCard } from './PromptCard';

interface SuccessorConfirmationCardProps {
  record: RecordSnapshot;
}

async function confirmWithKeyProof(recordId: string): Promise<void> {
  const secret = await decryptKeyChallenge(
    await fetchKeyChallenge(recordId),
    await loadPrivateKey()
  );
  await runWithReverification(() => confirmSuccessor(recordId, secret));
  await syncRecord(recordId);
}

export function SuccessorConfirmationCard({ record }: SuccessorConfirmationCardProps): ReactNode {
  const navigation = useNavigation();
  const hasPrivateKey = useSessionStore((state) => state.hasPrivateKey);
  const confirmation = useMutation({ mutationFn: () => confirmWithKeyProof(record.id) });
  return (
    <PromptCard
      icon="hand-heart-outline"
      title={`Are you still ready to step in for ${record.name}?`}
      message={`Twice a year we check that you are willing, can sign in and have your key, and let ${record.ownerName} know.`}
    >
      <ErrorNotice error={confirmation.error} />
      {hasPrivateKey ? (
        <Button
          label="Yes, I am"
          isLoading={confirmation.isPending}
          onPress={confirmation.mutate}
        />
      ) : (
        <Button label="Restore my key first" onPress={() => navigation.navigate('RestoreKey')} />
      )}
      <LeaveCircleButton record={record} label="I no longer can" />
    </PromptCard>
  );
}
