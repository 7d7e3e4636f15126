import { type ReactNode, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/infrastructure/theme/tokens';
import { getFontStyle, TEXT_VARIANTS } from '@/infrastructure/theme/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchBarProps {
  label: string;
  clearLabel: string;
  onChangeText: (text: string) => void;
}

/**
 * The input is uncontrolled, because writing `value` back interrupts Japanese composition
 * (react-native#56463). A parent empties it by changing its `key`.
 */
export function SearchBar({ label, clearLabel, onChangeText }: SearchBarProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  function handleChangeText(text: string): void {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    handleChangeText('');
  }

  return (
    <View style={styles.bar}>
      <Icon name="search" color={colors.secondaryText} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        onChangeText={handleChangeText}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.input, getFontStyle(label, 'regular')]}
      />
      {hasText && <IconButton icon="close" label={clearLabel} onPress={clearText} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    backgroundColor: colors.input,
    borderRadius: RADIUS.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    color: colors.text,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
}));
