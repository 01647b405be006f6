import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface CardLinkProps {
  title: string;
  description: string;
  icon: IconName;
  /** Colors the icon and the description of a link that needs attention. */
  tone?: Tone;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A two-line link inside a `Card`. */
export function CardLink({
  title,
  description,
  icon,
  tone,
  accessibilityLabel = `${title}, ${description}`,
  onPress,
}: CardLinkProps): ReactNode {
  const { colors } = useAppTheme();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      style={[styles.link, { backgroundColor: colors.background }]}
    >
      {!isNarrowLayout && <Icon name={icon} color={tone} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary" color={tone}>
          {description}
        </AppText>
      </View>
      {!isNarrowLayout && <Icon name="chevron-right" color="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
