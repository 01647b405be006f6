import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  type View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { setLastPressedControl } from './useFocusRestoration';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  const navigation = useContext(NavigationContext);
  const ref = useRef<View>(null);

  function focusControl(): void {
    if (ref.current && navigation?.isFocused()) {
      AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
    }
  }

  function handlePress(): void {
    setLastPressedControl(focusControl);
    onPress();
  }

  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
});
