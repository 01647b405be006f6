import { useWindowDimensions } from 'react-native';
import { usePreferencesStore } from '@/store/usePreferencesStore';

const MIN_REGULAR_WIDTH = 280;

/** Whether the text is so large for the window that side-by-side content must stack. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const textScale = usePreferencesStore((preferences) => preferences.textScale);
  return width / (fontScale * textScale) < MIN_REGULAR_WIDTH;
}
