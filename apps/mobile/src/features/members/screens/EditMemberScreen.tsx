import { formatDate } from '@kinrelay/shared/common/dates';
import type { Member } from '@kinrelay/shared/members/memberSchemas';
import { getMemberName } from '@kinrelay/shared/members/memberStatus';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { revokeMember } from '@/services/api/endpoints/members';
import { syncRecord } from '@/store/syncRecords';
import { MemberAccessFields } from '../components/MemberAccessFields';
import { MemberFormFooter } from '../components/MemberFormFooter';
import { MemberRow } from '../components/MemberRow';
import { ResendInvitationButton } from '../components/ResendInvitationButton';
import { useMemberForm } from '../hooks/useMemberForm';

const SCREEN_TITLE = 'Circle member';

interface EditMemberFormProps {
  record: RecordSnapshot;
  member: Member;
}

function describeRemoval({ members, name }: RecordSnapshot, { role, state }: Member): string {
  if (state === 'invited') {
    return 'Their invitation will stop working.';
  }
  if (role !== 'successor') {
    return 'They will lose access to this record, and will be told.';
  }
  const successorCount = members.filter(
    (member) => member.role === 'successor' && member.state === 'active'
  ).length;
  return successorCount === 1
    ? `They are ${name}’s only successor. Nobody will be able to take over, and the record will not be Emergency-ready.`
    : 'They will lose access, and their hand-off rules will be cancelled.';
}

function EditMemberForm({ record, member }: EditMemberFormProps): ReactNode {
  const navigation = useNavigation();
  const form = useMemberForm({ record, member }, navigation.goBack);
  const isInvited = member.state === 'invited';

  async function handleRevoke(): Promise<void> {
    await revokeMember(record.id, member.id);
    form.discardDraft();
    navigation.goBack();
    await syncRecord(record.id);
  }

  return (
    <Screen
      title={SCREEN_TITLE}
      headerAction={
        form.hasUnsavedChanges && (
          <HeaderButton label="Undo changes" icon="undo" onPress={form.discardDraft} />
        )
      }
      footer={form.hasUnsavedChanges && <MemberFormFooter form={form} submitLabel="Save changes" />}
    >
      <RowCard>
        <MemberRow
          record={record}
          member={member}
          description={isInvited ? `Invited ${formatDate(member.invitedAt)}` : member.email}
        />
      </RowCard>
      {isInvited && <ResendInvitationButton recordId={record.id} memberId={member.id} />}
      <MemberAccessFields form={form} />
      <ConfirmButton
        label={isInvited ? 'Withdraw the invitation' : 'Remove from the circle'}
        dialog={{
          title: `Remove ${getMemberName(member)}?`,
          message: describeRemoval(record, member),
          confirmLabel: 'Remove',
        }}
        onConfirm={handleRevoke}
      />
    </Screen>
  );
}

export function EditMemberScreen({
  route,
}: StaticScreenProps<{ recordId: string; memberId: string }>): ReactNode {
  const { recordId, memberId } = route.params;
  return (
    <RecordLoader recordId={recordId} title={SCREEN_TITLE}>
      {(record) => {
        const member = record.members.find(({ id }) => id === memberId);
        return member ? (
          <EditMemberForm record={record} member={member} />
        ) : (
          <Screen title={SCREEN_TITLE}>
            <EmptyState
              icon="account-off-outline"
              title="No longer in the circle"
              message="You can invite them again from the circle."
            />
          </Screen>
        );
      }}
    </RecordLoader>
  );
}
