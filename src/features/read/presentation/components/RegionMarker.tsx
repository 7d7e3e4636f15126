import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { Frame } from '@/common/geometry';
import { AppText } from '@/components/AppText';
import type { Region } from '@/features/receipts/domain/receipt';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

const TEXT_PADDING = 3;
const TAP_PADDING = 14;
const LABEL_HEIGHT = 18;
/** The label is aligned inside a row of this width, so that it needs no measuring. */
const LABEL_ROW_WIDTH = 160;
const LABEL_GAP = 6;
/** On a narrower image, a label above its box would hide the other boxes. */
const MIN_IMAGE_WIDTH_FOR_TOP_LABEL = 150;

/** A hexadecimal alpha suffix that leaves the print under a box legible. */
export const BOX_FILL_ALPHA = '22';

type LabelSide = 'left' | 'right';

interface LabelPosition {
  left: number;
  top: number;
  alignItems: 'flex-start' | 'flex-end';
}

function getLabelPosition(box: Frame, image: Frame, side: LabelSide): LabelPosition {
  'worklet';
  const minTop = image.y - TEXT_PADDING;
  if (image.width >= MIN_IMAGE_WIDTH_FOR_TOP_LABEL) {
    const hasRoomAbove = box.y - minTop >= LABEL_HEIGHT - LABEL_GAP;
    const top = hasRoomAbove ? Math.max(minTop, box.y - LABEL_HEIGHT) : box.y + box.height;
    return { left: box.x, top, alignItems: 'flex-start' };
  }
  const top = Math.max(minTop, box.y + (box.height - LABEL_HEIGHT) / 2);
  return side === 'left'
    ? { left: image.x - LABEL_GAP - LABEL_ROW_WIDTH, top, alignItems: 'flex-end' }
    : { left: image.x + image.width + LABEL_GAP, top, alignItems: 'flex-start' };
}

interface RegionMarkerProps {
  region: Region;
  label: string;
  /** The side of a narrow image on which the label stands. */
  labelSide: LabelSide;
  isHighlighted: boolean;
  frame: DerivedValue<Frame>;
}

/** A labelled box that follows the image, and keeps its stroke and label size at any zoom. */
export function RegionMarker({
  region,
  label,
  labelSide,
  isHighlighted,
  frame,
}: RegionMarkerProps): ReactNode {
  const color = isHighlighted ? FIXED_COLORS.highlight : FIXED_COLORS.accent;
  const padding = region.h === 0 ? TAP_PADDING : TEXT_PADDING;
  const box = useDerivedValue(() => {
    const { x, y, width, height } = frame.get();
    return {
      x: x + region.x * width - padding,
      y: y + region.y * height - padding,
      width: region.w * width + 2 * padding,
      height: region.h * height + 2 * padding,
    };
  });
  const boxStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = box.get();
    return { left: x, top: y, width, height };
  });
  const labelStyle = useAnimatedStyle(() => getLabelPosition(box.get(), frame.get(), labelSide));
  const colorStyle = { borderColor: color, backgroundColor: color + BOX_FILL_ALPHA };
  return (
    <>
      <Animated.View style={[styles.box, colorStyle, boxStyle]} />
      <Animated.View testID="region-label" aria-hidden style={[styles.labelRow, labelStyle]}>
        <AppText
          variant="caption"
          weight="bold"
          allowFontScaling={false}
          style={[styles.label, { backgroundColor: color }]}
        >
          {label}
        </AppText>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', borderWidth: 2, borderRadius: 6 },
  labelRow: { position: 'absolute', width: LABEL_ROW_WIDTH },
  label: {
    paddingHorizontal: 6,
    borderRadius: 5,
    overflow: 'hidden',
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
    color: FIXED_COLORS.imageCanvas,
  },
});
