import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

const MIN_REGULAR_WIDTH = 250;

/** Whether the text is so large for the window that side-by-side content must stack. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useTextScale() < MIN_REGULAR_WIDTH;
}
