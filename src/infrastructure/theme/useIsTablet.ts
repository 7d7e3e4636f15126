import { useWindowDimensions } from 'react-native';

import { MIN_TABLET_WIDTH } from './tokens';

/** Follows the window and not the device, so a narrow split view gets the phone layout. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= MIN_TABLET_WIDTH;
}
