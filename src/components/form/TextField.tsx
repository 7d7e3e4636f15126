import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';
import { getFontStyle, TEXT_VARIANTS } from '@/infrastructure/theme/typography';

import { AppText } from '../AppText';
import { FieldError } from './FieldError';

type InputProps = Pick<
  TextInputProps,
  'enterKeyHint' | 'multiline' | 'onSubmitEditing' | 'placeholder' | 'readOnly' | 'submitBehavior'
>;

interface TextFieldProps<Values extends FieldValues> extends InputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** The limit that the form's schema enforces. This component only names it in the error. */
  lengthLimit: number;
}

/**
 * A labelled input of a form. It sets neither `value` nor `maxLength`, because both interrupt
 * Japanese composition (react-native#56463).
 */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  lengthLimit,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [initialText] = useState<string | undefined>(value || undefined);
  const errorMessage =
    error?.type === 'too_big'
      ? t('errors.form.tooLong', { limit: lengthLimit, length: [...value.trim()].length })
      : error && t('errors.form.required', { label });
  return (
    <View style={styles.field}>
      <AppText weight="bold">{label}</AppText>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={errorMessage}
        defaultValue={initialText}
        onChangeText={onChange}
        onBlur={onBlur}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          getFontStyle(label, 'regular'),
          inputProps.multiline && styles.multiline,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, variants }) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.input,
    color: colors.text,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  // The maximum height fits above the keyboard of the smallest phone; longer text scrolls.
  multiline: { minHeight: 140, maxHeight: 200, textAlignVertical: 'top' },
  invalid: { borderColor: variants.error.text },
}));
