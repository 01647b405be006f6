import { useWindowDimensions } from 'react-native';
import { usePreferencesStore } from '@/store/usePreferencesStore';

const MIN_TWO_COLUMN_WIDTH = 300;

/** Returns the width of a cell in a two-column grid that becomes one column at large text sizes. */
export function useColumnWidth(): '50%' | '100%' {
  const { width, fontScale } = useWindowDimensions();
  const textScale = usePreferencesStore((preferences) => preferences.textScale);
  return width / (fontScale * textScale) >= MIN_TWO_COLUMN_WIDTH ? '50%' : '100%';
}
