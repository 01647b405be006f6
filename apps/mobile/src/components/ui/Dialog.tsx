import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useDialogStack } from './useDialogStack';

const FADE_DURATION_MS = 150;

interface DialogProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Unmounted while the dialog is closed or covered by another, so keep typed text in the parent. */
  children: ReactNode;
}

export function Dialog({ isOpen, title, onClose, children }: DialogProps): ReactNode {
  const { colors, cardStyle } = useAppTheme();
  const { isMounted, isVisible, handleHidden } = useDialogStack(isOpen);
  const insets = useSafeAreaInsets();
  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={handleHidden}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      backdropColor={colors.scrim}
      backdropOpacity={0.6}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={{ marginTop: insets.top + SPACING.md, marginBottom: insets.bottom + SPACING.md }}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[cardStyle, styles.dialog]} onAccessibilityEscape={onClose}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Row>
              <AppText variant="dialogTitle" isHeading style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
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
  },
  content: { padding: SPACING.lg, gap: SPACING.md },
  title: { flex: 1 },
});
