import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { MissingKeyReason } from '../hooks/useRecordKey';

interface UnreadableValueProps {
  record: RecordSnapshot;
  reason: MissingKeyReason;
}

export function UnreadableValue({ record, reason }: UnreadableValueProps): ReactNode {
  const navigation = useNavigation();
  const isOwner = record.permissions.role === 'owner';
  const waitingMessage = `Waiting for ${record.ownerName} to open Kinrelay and share the key`;
  const messages: Record<MissingKeyReason, string> = {
    loading: 'Getting the key…',
    notShared: 'Not shared with you',
    privateKeyMissing: 'Your key is not on this phone',
    notCreated: isOwner ? 'Ready as soon as this phone has synced' : waitingMessage,
    notDelivered: isOwner
      ? 'Unavailable. The record’s main screen says what to do.'
      : waitingMessage,
    noHolder: 'Unavailable, because the key that protected it was lost',
    unwrapFailed: 'The key could not be opened. Go back and try again.',
  };
  return (
    <>
      <Row gap="xs">
        <Icon name="lock-outline" size={18} />
        <AppText color="onSurfaceVariant">{messages[reason]}</AppText>
      </Row>
      {reason === 'privateKeyMissing' && (
        <Button
          label="Restore my key"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('RestoreKey')}
        />
      )}
    </>
  );
}
