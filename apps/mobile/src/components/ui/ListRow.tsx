import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { MIN_CONTROL_HEIGHT, SPACING } from '@/theme/metrics';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. Both are decorative, and give way to large text. */
  leading?: ReactNode;
  /** Shown before the chevron. In a pressable row it must not be a control. */
  trailing?: ReactNode;
  /** Shown under the description, such as status pills. */
  children?: ReactNode;
  /** Defaults to the title and description. Set it when `children` or `trailing` carry meaning. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
  children,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();
  const content = (
    <>
      {!isNarrowLayout && (leading ?? (icon && <IconTile icon={icon} tone={tone} />))}
      <View style={styles.text}>
        <View>
          <AppText variant="cardTitle">{title}</AppText>
          {description ? <AppText variant="secondary">{description}</AppText> : null}
        </View>
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = accessibilityLabel ?? [title, description].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
      {!isNarrowLayout && <Icon name="chevron-right" color="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
