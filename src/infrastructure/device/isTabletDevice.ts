import { Dimensions } from 'react-native';

/** Android's own threshold for a large screen (sw600dp). */
const MIN_TABLET_SHORT_SIDE = 600;

/** Unlike `useIsTablet`, this is also true in a narrow split view. */
export function isTabletDevice(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SHORT_SIDE;
}
