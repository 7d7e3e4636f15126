import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/infrastructure/theme/tokens';

import type { KeypadKey } from '../../domain/keypad';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['clear', '0', 'backspace'],
];
const KEY_HEIGHT = 46;
const KEY_GAP = 6;

export const KEYPAD_HEIGHT = KEY_ROWS.length * (KEY_HEIGHT + KEY_GAP);

export function YenKeypad({ onKeyPress }: { onKeyPress: (key: KeypadKey) => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  function renderKey(key: KeypadKey): ReactNode {
    const label = key === 'clear' || key === 'backspace' ? t(`read.keypad.${key}`) : key;
    return (
      <Touchable key={key} aria-label={label} onPress={() => onKeyPress(key)} style={styles.key}>
        {key === 'backspace' ? (
          <Icon name="backspace" color={colors.primary} />
        ) : (
          <AppText
            variant={key === 'clear' ? 'body' : 'headline'}
            weight="semibold"
            color="primary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {label}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t('read.keypad.label')} style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ variants }) => ({
  keypad: { gap: KEY_GAP, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    height: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: variants.info.fill,
  },
}));
