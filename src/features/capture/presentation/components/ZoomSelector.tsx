import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/infrastructure/theme/tokens';

const ZOOM_FACTORS = [1, 2];

interface ZoomSelectorProps {
  zoomFactor: number;
  onChange: (zoomFactor: number) => void;
}

/** Overlaps the bottom edge of the guide above it. */
export function ZoomSelector({ zoomFactor, onChange }: ZoomSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('capture.zoom')} style={styles.group}>
      {ZOOM_FACTORS.map((factor) => {
        const isSelected = factor === zoomFactor;
        return (
          <Touchable
            key={factor}
            role="radio"
            aria-label={t('capture.zoomFactor', { factor })}
            aria-checked={isSelected}
            onPress={() => onChange(factor)}
            style={styles.option}
          >
            <View style={[styles.disc, isSelected && styles.selectedDisc]}>
              <AppText
                variant="label"
                weight="bold"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={{ color: isSelected ? FIXED_COLORS.imageCanvas : FIXED_COLORS.onImage }}
              >
                {`${factor}×`}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    marginTop: -MIN_TOUCH_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.chipOnImage,
  },
  option: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.xs },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  selectedDisc: { backgroundColor: FIXED_COLORS.onImage },
});
