import { findOwnMember, isEntitledToRecordKey } from '@kinrelay/shared/members/memberStatus';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useSessionStore } from '@/store/useSessionStore';
import { KeyConfirmationNotice } from './KeyConfirmationNotice';
import { NewRecordKeyNotice } from './NewRecordKeyNotice';

interface RecordKeyNoticeProps {
  record: RecordSnapshot;
}

/** The remaining key step, for the owner or a member, on the record overview. */
export function RecordKeyNotice({ record }: RecordKeyNoticeProps): ReactNode {
  const navigation = useNavigation();
  const hasPrivateKey = useSessionStore((state) => state.hasPrivateKey);
  const { keyVersion, wrappedKey, pendingRecipients } = record.recordKey;
  const isOwner = record.permissions.role === 'owner';
  const ownMember = findOwnMember(record);

  if (!isOwner && !(ownMember && isEntitledToRecordKey(ownMember))) {
    return null;
  }
  if (!hasPrivateKey) {
    return (
      <Notice
        tone="info"
        icon="key-outline"
        title="Your key is not on this phone"
        message="You need it only for protected numbers, such as the Medicaid number."
        action={{ label: 'Restore my key', onPress: () => navigation.navigate('RestoreKey') }}
      />
    );
  }
  if (isOwner && keyVersion > 0 && !wrappedKey) {
    return <NewRecordKeyNotice record={record} />;
  }
  if (record.permissions.isReleased && !wrappedKey) {
    return (
      <Notice
        tone="info"
        icon="key-outline"
        title="You do not have the key to protected numbers"
        message="Everything else is open to you. Cards and letters in the vault may show the numbers you need."
      />
    );
  }
  if (ownMember && !ownMember.hasRecordKey) {
    return (
      <Notice
        tone="info"
        icon="key-outline"
        title={`One step is left for ${record.ownerName}`}
        message="Ask them to open this record in Kinrelay. That prepares your key to protected numbers, such as the Medicaid number."
      />
    );
  }
  return pendingRecipients
    .filter((recipient) => recipient.needsConfirmation)
    .map((recipient) => (
      <KeyConfirmationNotice key={recipient.publicKey} record={record} recipient={recipient} />
    ));
}
