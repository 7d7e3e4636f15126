import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from './tokens';

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
