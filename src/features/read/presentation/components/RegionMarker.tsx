import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import type { Frame } from '@/components/zoom/zoomGeometry';
import type { Region } from '@/features/receipts/domain/receipt';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

const PADDING = 4;
const TAP_PADDING = 14;
const LABEL_HEIGHT = 18;
const MAX_LABEL_WIDTH = 160;
/** A hexadecimal alpha suffix that leaves the print under a box legible. */
export const BOX_FILL_ALPHA = '22';

interface RegionMarkerProps {
  region: Region;
  label: string;
  isHighlighted: boolean;
  frame: DerivedValue<Frame>;
}

/** A labelled box that follows the image, and keeps its stroke and label size at any zoom. */
export function RegionMarker({
  region,
  label,
  isHighlighted,
  frame,
}: RegionMarkerProps): ReactNode {
  const color = isHighlighted ? FIXED_COLORS.highlight : FIXED_COLORS.accent;
  const padding = region.h === 0 ? TAP_PADDING : PADDING;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return {
      left: x + region.x * width - padding,
      top: y + region.y * height - padding,
      width: region.w * width + 2 * padding,
      height: region.h * height + 2 * padding,
    };
  });
  const labelPositionStyle = useAnimatedStyle(() => {
    const { height } = frame.get();
    const hasRoomAbove = region.y * height >= LABEL_HEIGHT;
    return { top: hasRoomAbove ? 1 - LABEL_HEIGHT : region.h * height + 2 * padding - 1 };
  });
  return (
    <Animated.View testID="region-marker" aria-hidden style={[styles.marker, positionStyle]}>
      <View style={[styles.box, { borderColor: color, backgroundColor: color + BOX_FILL_ALPHA }]} />
      <Animated.View style={[styles.labelRow, labelPositionStyle]}>
        <AppText
          variant="caption"
          weight="bold"
          allowFontScaling={false}
          style={[styles.label, { backgroundColor: color }]}
        >
          {label}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  box: { flex: 1, borderWidth: 2, borderRadius: 6 },
  labelRow: { position: 'absolute', flexDirection: 'row', width: MAX_LABEL_WIDTH },
  label: {
    paddingHorizontal: 6,
    borderRadius: 5,
    overflow: 'hidden',
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
    color: FIXED_COLORS.imageCanvas,
  },
});
