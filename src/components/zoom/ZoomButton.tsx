import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Point } from '@/common/geometry';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { ImageZoom } from './useImageZoom';
import { FIT_ZOOM, getEnlargedWidth, getScrollableAxes } from './zoomGeometry';

const TOP_CENTER: Point = { x: 0.5, y: 0 };

interface ZoomButtonProps {
  imageZoom: ImageZoom;
  /** The 0–1 image coordinates to zoom in on. */
  target?: Point;
  style?: StyleProp<ViewStyle>;
}

/** The one-handed alternative to a pinch. */
export function ZoomButton({ imageZoom, target = TOP_CENTER, style }: ZoomButtonProps): ReactNode {
  const { t } = useTranslation();
  const { settledFrame, viewport, zoomTo } = imageZoom;
  const scrollableAxes = getScrollableAxes(settledFrame, viewport);
  const isZoomed = scrollableAxes.x || scrollableAxes.y;

  function toggleZoom(): void {
    const imageWidth = getEnlargedWidth(viewport);
    zoomTo(isZoomed ? FIT_ZOOM : { imageWidth, centerX: target.x, centerY: target.y });
  }

  return (
    <Touchable onPress={toggleZoom} style={[styles.touchTarget, style]}>
      <View style={styles.pill}>
        <Icon name={isZoomed ? 'zoom-out' : 'zoom-in'} color={FIXED_COLORS.accent} size={20} />
        <AppText
          variant="label"
          weight="bold"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {t(isZoomed ? 'common.image.zoomOut' : 'common.image.zoomIn')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 76,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: FIXED_COLORS.accent,
  },
  label: { color: FIXED_COLORS.accent },
});
