import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useMemberForm } from '../hooks/useMemberForm';
import { EmergencySheetQuestion } from './EmergencySheetQuestion';
import { MemberEmailField } from './MemberEmailField';
import { MemberList } from './MemberList';

interface SuccessorSetupProps {
  record: RecordSnapshot;
}

function SuccessorInvitationForm({ record }: SuccessorSetupProps): ReactNode {
  const form = useMemberForm({ record, initialRole: 'successor', isInWizard: true });
  return (
    <>
      <MemberEmailField form={form} />
      <EmergencySheetQuestion form={form} />
      {form.fieldErrors.form ? <Notice tone="error" message={form.fieldErrors.form} /> : null}
      <Button label="Send invitation" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

/** The body of wizard step 6. */
export function SuccessorSetup({ record }: SuccessorSetupProps): ReactNode {
  const navigation = useNavigation();
  const successors = record.members.filter(({ role }) => role === 'successor');
  const hasSuccessor = successors.length > 0;
  return (
    <>
      {hasSuccessor ? (
        <MemberList record={record} members={successors} />
      ) : (
        <SuccessorInvitationForm record={record} />
      )}
      {hasSuccessor && successors.every(({ state }) => state === 'invited') && (
        <Notice
          tone="info"
          message="You can finish now. The Emergency-ready badge waits until they accept, and we will tell you when they do."
        />
      )}
      <Button
        label="Open the circle"
        variant="text"
        onPress={() => navigation.navigate('Circle', { recordId: record.id })}
      />
    </>
  );
}
