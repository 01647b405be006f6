import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when several buttons share it. It must contain `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: 'filled' | 'tonal' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  /** Sizes the button to its label, as an action chip. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** Unlike Paper's button, which truncates to one line, the label wraps at large text sizes. */
export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const activeTone = isDisabled ? 'neutral' : tone;
  const activeVariant = isDisabled && variant === 'filled' ? 'tonal' : variant;
  const contentColor = activeVariant === 'filled' ? 'onPrimary' : activeTone;
  const variantStyles = {
    filled: { backgroundColor: colors[activeTone] },
    tonal: { backgroundColor: colors[`${activeTone}Container`] },
    outlined: { borderWidth: 1, borderColor: colors[activeTone] },
    text: null,
  };
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.fullWidth,
        variantStyles[activeVariant],
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && !isNarrowLayout && <Icon name={icon} color={contentColor} size={20} />}
      <AppText variant={isCompact ? 'label' : 'cardTitle'} color={contentColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  fullWidth: { minHeight: MIN_CONTROL_HEIGHT, paddingHorizontal: SPACING.md },
  compact: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: SPACING.sm },
});
