import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/infrastructure/theme/tokens';

export const TAB_ROW_HEIGHT = 64;

/** How far the Capture button or the shutter extends above the bar. */
export const RAISED_BUTTON_OVERHANG = 44;

/** The bar overlays the tab screens, which keep their content this far from the bottom edge. */
export function useTabBarHeight(): number {
  return TAB_ROW_HEIGHT + Math.max(useSafeAreaInsets().bottom, SPACING.sm);
}

/** The bottom padding that also keeps content clear of the raised button. */
export function useTabBarInset(): number {
  return useTabBarHeight() + RAISED_BUTTON_OVERHANG;
}
