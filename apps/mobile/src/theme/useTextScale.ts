import { useWindowDimensions } from 'react-native';
import { useAppTheme } from './useAppTheme';

/** The system's text size multiplied by the app's own setting. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * useAppTheme().textScale;
}
