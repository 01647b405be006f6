import type { ScopeAccess } from '@kinrelay/shared/members/scopeAccess';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';
import { useTextScale } from '@/theme/useTextScale';

/** With less room for the label, as at large text sizes, the edit toggle wraps below it. */
const MIN_LABEL_WIDTH = 160;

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
  const minLabelWidth = MIN_LABEL_WIDTH * useTextScale();
  const canWrite = access === 'write';
  return (
    <Row gap="xxs" isWrapping>
      <View style={[styles.scope, { flexBasis: minLabelWidth }]}>
        <CheckboxRow
          label={label}
          isChecked={access !== 'none'}
          onChange={(isChecked) => onChange(isChecked ? 'read' : 'none')}
        />
      </View>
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
  scope: { flexGrow: 1, flexShrink: 1 },
  editToggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, marginStart: 'auto' },
});
