import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';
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
  const insets = useSafeAreaInsets();
  // The light status bar needs the dark background above both columns.
  const sidePanelStyle = { marginTop: insets.top, backgroundColor: colors.background };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      {isTablet ? (
        <View style={[styles.canvas, styles.columns]}>
          <View style={[styles.container, { paddingBottom: insets.bottom + SPACING.lg }]}>
            {imagePane}
          </View>
          <View style={[styles.sidePanel, sidePanelStyle]}>{children}</View>
        </View>
      ) : (
        <View style={styles.canvas}>
          <View style={[styles.topPane, isEditing && styles.topPaneWhileEditing]}>{imagePane}</View>
          {children}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  canvas: { flex: 1, backgroundColor: FIXED_COLORS.imageCanvas },
  columns: { flexDirection: 'row' },
  sidePanel: { width: '50%', maxWidth: 420, paddingTop: 52, padding: SPACING.sm },
  topPane: { flexGrow: 1, flexShrink: 1, flexBasis: '34%', minHeight: 0, overflow: 'hidden' },
  // The user copies from the image, so it takes the room of the rows that are not being edited.
  topPaneWhileEditing: { flexBasis: '45%' },
});
