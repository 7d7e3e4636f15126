import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';
import { useHasLargeText } from '@/infrastructure/theme/useHasLargeText';
import { useIsTablet } from '@/infrastructure/theme/useIsTablet';

interface ReadLayoutProps {
  imagePane: ReactNode;
  isEditing: boolean;
  /** The rows and the Confirm bar. */
  children: ReactNode;
}

/** Puts the image above the rows on a phone and beside them on a tablet, clear of the keyboard. */
export function ReadLayout({ imagePane, isEditing, children }: ReadLayoutProps): ReactNode {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const imagePaneStyle = isTablet
    ? [styles.leftPane, { paddingBottom: insets.bottom + SPACING.sm }]
    : [styles.topPane, (isEditing || hasLargeText) && styles.tallTopPane];
  // The margin keeps the dark background behind the whole status bar, whose text is light.
  const panelStyle = isTablet
    ? [styles.sidePanel, { marginTop: insets.top, backgroundColor: colors.background }]
    : styles.bottomPanel;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <View testID="read-layout" style={[styles.canvas, isTablet && styles.columns]}>
        <View style={imagePaneStyle}>{imagePane}</View>
        <View style={panelStyle}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  canvas: { flex: 1, backgroundColor: FIXED_COLORS.imageCanvas },
  columns: { flexDirection: 'row' },
  sidePanel: {
    width: '50%',
    maxWidth: 420,
    padding: SPACING.sm,
    paddingTop: 52,
    borderTopLeftRadius: RADIUS.sheet,
  },
  // The rows share the height with the image pane directly, and a rotation remounts nothing.
  bottomPanel: { display: 'contents' },
  // No `flex` or `flexBasis` here: Yoga keeps a view's first basis when its style changes.
  leftPane: { flexGrow: 1, width: 0 },
  topPane: { flexGrow: 1, flexShrink: 1, height: '34%', minHeight: 0, overflow: 'hidden' },
  // Where the rows must scroll anyway, the image that the user copies from gets more room.
  tallTopPane: { height: '45%' },
});
