import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFieldLabel } from '@/components/ui/useFieldLabel';
import { confirmUserPresence } from '@/features/auth/confirmUserPresence';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

interface MaskedValueProps {
  label: string;
  onReveal: () => void;
}

export function MaskedValue({ label, onReveal }: MaskedValueProps): ReactNode {
  const { colors } = useAppTheme();
  const fieldLabel = useFieldLabel(label);

  async function handlePress(): Promise<void> {
    if (await confirmUserPresence(`Show ${label}`)) {
      onReveal();
    }
  }

  return (
    <Touchable
      label={`Show ${fieldLabel}`}
      accessibilityHint="Asks you to confirm that it is you"
      onPress={handlePress}
      style={[styles.row, { backgroundColor: colors.neutralContainer }]}
    >
      <Icon name="lock-outline" size={18} />
      <AppText aria-hidden maxScale={1} style={styles.mask}>
        ••••••••
      </AppText>
      <AppText variant="label">Show</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  mask: { flex: 1 },
});
