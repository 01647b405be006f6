import { MEMBER_PRESETS } from '@kinrelay/shared/members/presets';
import { ROLE_LABELS } from '@kinrelay/shared/members/roles';
import { toReadOnlyGrants } from '@kinrelay/shared/members/scopeAccess';
import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { DateField } from '@/features/records/components/DateField';
import type { MemberFormState } from '../hooks/useMemberForm';
import { EmergencySheetQuestion } from './EmergencySheetQuestion';
import { ScopeGrantsField } from './ScopeGrantsField';

const PRESET_OPTIONS = MEMBER_PRESETS.map((preset) => ({ value: preset, label: preset.label }));

const ROLE_OPTIONS = [
  {
    value: 'successor',
    label: ROLE_LABELS.successor,
    description: 'Gets the whole record if you cannot give care.',
  },
  {
    value: 'contributor',
    label: ROLE_LABELS.contributor,
    description: 'Reads and edits the parts you choose.',
  },
  { value: 'viewer', label: ROLE_LABELS.viewer, description: 'Reads the parts you choose.' },
] as const;

interface MemberAccessFieldsProps {
  form: MemberFormState;
}

export function MemberAccessFields({ form }: MemberAccessFieldsProps): ReactNode {
  const navigation = useNavigation();
  const { fieldErrors, changeDraft } = form;
  const { role, grants, canReadSensitive, endsOn } = form.draft;
  const { record, member, initialRole } = form.target;
  const isDemotingSuccessor = member?.role === 'successor' && role !== 'successor';

  function handlePreview(): void {
    navigation.navigate('MemberPreview', {
      recordId: record.id,
      memberId: member?.id,
      role: initialRole,
    });
  }

  return (
    <>
      <ChoiceGroup
        label="Quick start"
        help="Fills in the choices below. You can change them."
        options={PRESET_OPTIONS}
        value={MEMBER_PRESETS.find(({ access }) =>
          isDeepEqual(access, { role, grants, canReadSensitive })
        )}
        onChange={(preset) => changeDraft(preset.access)}
      />
      <ChoiceGroup
        label="Role"
        help={isDemotingSuccessor ? 'Saving this cancels their hand-off rules.' : undefined}
        error={fieldErrors.role}
        options={ROLE_OPTIONS}
        value={role}
        onChange={(newRole) =>
          changeDraft({
            role: newRole,
            grants: newRole === 'viewer' ? toReadOnlyGrants(grants) : grants,
          })
        }
      />
      <ScopeGrantsField form={form} />
      <CheckboxRow
        label="Include protected numbers and papers"
        description="Member and account numbers, and ID, insurance and legal documents, in the parts you share."
        isChecked={canReadSensitive}
        onChange={(isChecked) => changeDraft({ canReadSensitive: isChecked })}
      />
      <EmergencySheetQuestion form={form} />
      <DateField
        label="Last day of access"
        help="Optional. Leave it empty for no end."
        error={fieldErrors.endsAt}
        value={endsOn}
        onChange={(date) => changeDraft({ endsOn: date })}
      />
      <Button
        label="Preview what they will see"
        variant="outlined"
        icon="eye-outline"
        onPress={handlePreview}
      />
    </>
  );
}
