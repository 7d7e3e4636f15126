import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/infrastructure/theme/tokens';

/** Applies the screen margin, and centres lists and forms on a tablet. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
