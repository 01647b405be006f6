import type { ScopeAccess } from '@kinrelay/shared/members/scopeAccess';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';

interface ScopeAccessRowProps {
  label: string;
  access: ScopeAccess;
  canGrantWrite: boolean;
  onChange: (access: ScopeAccess) => void;
}

export function ScopeAccessRow({
  label,
  access,
  canGrantWrite,
  onChange,
}: ScopeAccessRowProps): ReactNode {
  const canWrite = access === 'write';
  return (
    <Row gap="xs">
      <Stack isFlexible>
        <CheckboxRow
          label={label}
          isChecked={access !== 'none'}
          onChange={(isChecked) => onChange(isChecked ? 'read' : 'none')}
        />
      </Stack>
      {canGrantWrite && access !== 'none' && (
        <Touchable
          role="checkbox"
          label={`Edit ${label}`}
          aria-checked={canWrite}
          onPress={() => onChange(canWrite ? 'read' : 'write')}
          style={styles.editToggle}
        >
          <AppText variant="label" color={canWrite ? 'primary' : 'onSurfaceVariant'}>
            Edit
          </AppText>
          <Icon
            name={canWrite ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={canWrite ? 'primary' : 'outline'}
          />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  editToggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
