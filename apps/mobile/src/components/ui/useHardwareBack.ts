import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Has Android's back button call `onBack` instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) {
        return false;
      }
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [navigation, onBack]);
}
