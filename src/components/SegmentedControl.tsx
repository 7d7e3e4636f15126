import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '@/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.input, borderRadius: RADIUS.input },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.tile },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  label: { textAlign: 'center' },
}));
