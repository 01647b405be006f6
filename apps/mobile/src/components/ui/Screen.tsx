import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** App-wide banners, such as the offline banner, that every screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Stays above the keyboard and the home bar. Holds the screen's main action. */
  footer?: ReactNode;
  /** Set to false when the child scrolls itself, such as a `GroupedList`. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const banner = useContext(ScreenBannerContext);
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: headerProps.isTabRoot ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, safeAreaPadding]}>
        {title ? <ScreenHeader title={title} {...headerProps} /> : null}
        {banner}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  footer: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
