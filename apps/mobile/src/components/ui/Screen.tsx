import { createContext, useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { useTextScale } from '@/theme/useTextScale';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** In a shorter window, as in landscape or at large text sizes, the footer scrolls with the page. */
const MIN_PINNED_FOOTER_WINDOW_HEIGHT = 440;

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
  const isShortWindow =
    useWindowDimensions().height / useTextScale() < MIN_PINNED_FOOTER_WINDOW_HEIGHT;
  const isFooterInline = isScrollable && isShortWindow;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: headerProps.isTabRoot ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar's inset.
      keyboardVerticalOffset={-safeAreaPadding.paddingBottom}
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
            {footer && isFooterInline ? <View style={styles.inlineFooter}>{footer}</View> : null}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && !isFooterInline ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.pinnedFooter}
            contentContainerStyle={[styles.column, styles.footer]}
          >
            {footer}
          </ScrollView>
        ) : null}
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
  inlineFooter: { gap: SPACING.xs, marginTop: 'auto' },
  pinnedFooter: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  footer: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
