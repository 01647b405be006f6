import {
  describeScopeGrants,
  getScopeAccess,
  setScopeAccess,
} from '@kinrelay/shared/members/scopeAccess';
import { RECORD_SCOPES, SCOPE_LABELS } from '@kinrelay/shared/records/scopes';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { PickerField } from '@/components/ui/PickerField';
import type { MemberFormState } from '../hooks/useMemberForm';
import { ScopeAccessRow } from './ScopeAccessRow';

interface ScopeGrantsFieldProps {
  form: MemberFormState;
}

export function ScopeGrantsField({ form }: ScopeGrantsFieldProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { role, grants } = form.draft;
  return (
    <>
      <PickerField
        label="Parts to share"
        help={role === 'successor' ? 'For now. A hand-off shares every part.' : undefined}
        error={form.fieldErrors.grants}
        icon="format-list-checks"
        valueText={describeScopeGrants(grants)}
        placeholder="None chosen"
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog isOpen={isDialogOpen} title="Parts to share" onClose={() => setIsDialogOpen(false)}>
        <AppText variant="secondary">
          Each part includes the documents and reminders linked to it.
        </AppText>
        <View>
          {RECORD_SCOPES.map((scope) => (
            <ScopeAccessRow
              key={scope}
              label={SCOPE_LABELS[scope]}
              access={getScopeAccess(grants, scope)}
              canGrantWrite={role !== 'viewer'}
              onChange={(access) =>
                form.changeDraft({ grants: setScopeAccess(grants, scope, access) })
              }
            />
          ))}
        </View>
        <Button label="Done" onPress={() => setIsDialogOpen(false)} />
      </Dialog>
    </>
  );
}
