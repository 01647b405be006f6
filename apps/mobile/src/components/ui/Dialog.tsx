import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_TEXT_SCALE, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useDialogStack } from './useDialogStack';
import { useFocusRestoration } from './useFocusRestoration';

const FADE_DURATION_MS = 150;
/** react-native-modal treats 0 as unset. */
const MIN_DURATION_MS = 1;

interface DialogProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Unmounted while the dialog is closed or covered by another, so keep typed text in the parent. */
  children: ReactNode;
}

export function Dialog({ isOpen, title, onClose, children }: DialogProps): ReactNode {
  const { colors, cardStyle, isReducedMotion } = useAppTheme();
  const { isMounted, isVisible, handleHidden } = useDialogStack(isOpen);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isNarrowLayout = useIsNarrowLayout();
  useFocusRestoration(isOpen || isMounted);
  if (!isMounted) {
    return null;
  }

  const marginTop = insets.top + SPACING.md;
  const durationMs = isReducedMotion ? MIN_DURATION_MS : FADE_DURATION_MS;
  // The library's own backdrop is an unlabelled stop for screen readers and keyboards.
  const backdrop = (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={onClose}
      style={[styles.fill, { backgroundColor: colors.scrim }]}
    />
  );
  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}

      onBackButtonPress={onClose}
      onModalHide={handleHidden}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      customBackdrop={backdrop}
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.6}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={{
        marginHorizontal: isNarrowLayout ? SPACING.xs : SPACING.lg,
        marginTop,
        marginBottom: insets.bottom + SPACING.md,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={marginTop}
        style={styles.container}
      >
        <View style={[cardStyle, styles.dialog]} onAccessibilityEscape={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isNarrowLayout && styles.narrowContent]}
          >
            <View style={styles.header}>
              <AppText
                variant="dialogTitle"
                isHeading
                maxScale={MAX_BAR_TEXT_SCALE}
                style={styles.fill}
              >
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: RADIUS.dialog,
    overflow: 'hidden',
  },
  content: { padding: SPACING.lg, gap: SPACING.md },
  narrowContent: { paddingHorizontal: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.xs },
  fill: { flex: 1 },
});
