import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useHardwareBack } from './useHardwareBack';

export interface ScreenHeaderProps {
  title: string;
  /** A tab's root screen has a large title and no back button. */
  isTabRoot?: boolean;
  /** Shown at the end of the bar. */
  headerAction?: ReactNode;
  /** Replaces the default, which returns to the previous screen. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  isTabRoot,
  headerAction,
  onBack,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  useHardwareBack(onBack);
  const hasBackButton = Boolean(onBack) || (!isTabRoot && navigation.canGoBack());
  return (
    <View style={[styles.bar, hasBackButton && styles.barWithBackButton]}>
      {hasBackButton && (
        <IconButton icon="arrow-left" label="Back" onPress={onBack ?? navigation.goBack} />
      )}
      <AppText
        variant={isTabRoot ? 'pageTitle' : 'barTitle'}
        isHeading
        maxScale={MAX_BAR_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    minHeight: 60,
    paddingVertical: SPACING.xs,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  barWithBackButton: { paddingStart: SPACING.xs },
  title: { flex: 1 },
});
