import type { MemberRole } from '@kinrelay/shared/members/memberSchemas';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { MemberAccessFields } from '../components/MemberAccessFields';
import { MemberEmailField } from '../components/MemberEmailField';
import { MemberFormFooter } from '../components/MemberFormFooter';
import type { DraftTarget } from '../hooks/useMemberDraft';
import { useMemberForm } from '../hooks/useMemberForm';

const SCREEN_TITLE = 'Invite someone';

function InviteMemberForm(target: DraftTarget): ReactNode {
  const navigation = useNavigation();
  const form = useMemberForm(target, navigation.goBack);
  return (
    <Screen
      title={SCREEN_TITLE}
      footer={<MemberFormFooter form={form} submitLabel="Send invitation" />}
    >
      <MemberEmailField form={form} />
      <MemberAccessFields form={form} />
    </Screen>
  );
}

export function InviteMemberScreen({
  route,
}: StaticScreenProps<{ recordId: string; role?: MemberRole }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={SCREEN_TITLE}>
      {(record) => <InviteMemberForm record={record} initialRole={route.params.role} />}
    </RecordLoader>
  );
}
