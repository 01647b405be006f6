import type { ReactNode } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { MemberFormState } from '../hooks/useMemberForm';

const OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface EmergencySheetQuestionProps {
  form: MemberFormState;
}

export function EmergencySheetQuestion({ form }: EmergencySheetQuestionProps): ReactNode {
  const { role, canOpenEmergencySheet } = form.draft;
  const successorHelp =
    role === 'successor' ? ' A hand-off can take days, and the next dose cannot wait.' : '';
  return (
    <ChoiceGroup
      label="May they open the emergency sheet at any time?"
      help={`It shows the diagnosis, allergies, medications, rescue plans and whom to call.${successorHelp}`}
      error={form.fieldErrors.canOpenEmergencySheet}
      options={OPTIONS}
      value={canOpenEmergencySheet}
      onChange={(value) => form.changeDraft({ canOpenEmergencySheet: value })}
    />
  );
}
