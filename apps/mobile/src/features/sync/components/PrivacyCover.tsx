import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Logo } from '@/components/ui/Logo';
import { useAppTheme } from '@/theme/useAppTheme';
import { useIsAppActive } from '../hooks/useIsAppActive';

/**
 * Hides the app in the app switcher. Android takes its picture before JavaScript learns of it, so
 * `MainActivity` also turns that picture off.
 */
export function PrivacyCover(): ReactNode {
  const { colors } = useAppTheme();
  const isAppActive = useIsAppActive();
  if (isAppActive) {
    return null;
  }
  const cover = (
    <View
      accessible
      role="img"
      aria-label="Kinrelay is hidden"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.hero }]}
    >
      <Logo size={120} />
    </View>
  );
  // On iOS an open dialog is above the root view, and only this overlay covers it.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
