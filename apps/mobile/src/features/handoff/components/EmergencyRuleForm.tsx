import { useState, type ReactNode } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { setDenyByDefault } from '@/services/api/endpoints/handoff';
import { RuleEditor, type RuleFormProps } from './RuleEditor';

const OUTCOME_OPTIONS = [
  { value: false, label: 'Give access', description: 'Works even when you cannot answer.' },
  {
    value: true,
    label: 'Deny by default',
    description: 'If you cannot answer, they do not get the record this way.',
  },
];

export function EmergencyRuleForm({ successor }: RuleFormProps): ReactNode {
  const [isDeniedByDefault, setIsDeniedByDefault] = useState(
    successor.rules.emergency?.isDeniedByDefault ?? false
  );
  return (
    <RuleEditor
      successor={successor}
      trigger="emergency"
      introduction={`${successor.name} can ask for the record at any time, after confirming who they are. You can approve or deny.`}
      settings={{ isDeniedByDefault }}
      onSave={(settings) => setDenyByDefault(successor, settings.isDeniedByDefault)}
    >
      <ChoiceGroup
        label="If you do not reply in 72 hours"
        options={OUTCOME_OPTIONS}
        value={isDeniedByDefault}
        onChange={setIsDeniedByDefault}
      />
    </RuleEditor>
  );
}
