import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { ContentColumn } from './ContentColumn';

interface TabHeaderProps {
  title: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  /** Controls below the title. */
  children?: ReactNode;
}

/** The large header of a tab. */
export function TabHeader({ title, accessory, children }: TabHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <ContentColumn style={styles.content}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="title"
            color="primary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {accessory}
        </View>
        {children}
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
