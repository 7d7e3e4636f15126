import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import type { FieldName } from '@/features/receipts/domain/receipt';
import { formatYen } from '@/features/receipts/presentation/formatters';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import {
  MAX_AMOUNT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '@/infrastructure/theme/tokens';
import { getFontStyle, TEXT_VARIANTS } from '@/infrastructure/theme/typography';

import type { FieldState } from '../hooks/useReceiptForm';

const INPUT_PROPS: Record<FieldName, TextInputProps> = {
  // The yen keypad replaces the soft keyboard. Pasting and a hardware keyboard still work.
  amount: {
    showSoftInputOnFocus: false,
    maxFontSizeMultiplier: MAX_AMOUNT_FONT_SCALE,
    selectTextOnFocus: true,
  },
  date: { enterKeyHint: 'done', selectTextOnFocus: true },
  payee: { enterKeyHint: 'done' },
};

interface FieldInputProps extends TextInputProps {
  state: FieldState;
}

function getInitialText(state: FieldState): string {
  if (state.value === null) return state.text;
  if (state.field === 'amount') return formatYen(state.value);
  return state.field === 'date' ? state.value.replace(/-/g, '/') : state.value;
}

/**
 * Uncontrolled, with a `defaultValue` that never changes, because writing to the input during
 * composition breaks Japanese input. A new `key` replaces the text.
 */
export function FieldInput({ state, ...inputProps }: FieldInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [initialText] = useState(() => getInitialText(state));
  return (
    <TextInput
      aria-label={t(`common.fields.${state.field}`)}
      defaultValue={initialText}
      placeholder={t(`read.placeholders.${state.field}`)}
      placeholderTextColor={colors.secondaryText}
      keyboardAppearance={scheme}
      autoComplete="off"
      style={[styles.input, state.field === 'amount' ? styles.amount : styles.text]}
      {...INPUT_PROPS[state.field]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    borderRadius: RADIUS.input,
    backgroundColor: colors.input,
  },
  amount: {
    ...getFontStyle(formatYen(0), 'bold'),
    fontSize: TEXT_VARIANTS.headline.fontSize,
    color: colors.primary,
  },
  text: { fontSize: TEXT_VARIANTS.heading.fontSize, color: colors.text },
}));
