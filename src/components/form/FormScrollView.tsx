import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/infrastructure/theme/tokens';

import { ContentColumn } from '../ContentColumn';

/** Leaves room between the caret and the keyboard for the field's error. */
const KEYBOARD_OFFSET = 64;

/** The body of a form screen. It keeps the focused input above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ContentColumn style={[styles.column, { paddingBottom: insets.bottom + SPACING.lg }]}>
        {children}
      </ContentColumn>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs },
});
