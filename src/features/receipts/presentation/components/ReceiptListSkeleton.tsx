import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ContentColumn } from '@/components/ContentColumn';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';

import { THUMBNAIL_SIZE } from './ReceiptThumbnail';

const ROW_OPACITIES = [1, 0.7, 0.4];

export function ReceiptListSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ContentColumn
      accessible
      role="progressbar"
      aria-label={t('receipts.loading')}
      style={styles.list}
    >
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.block, THUMBNAIL_SIZE]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.longLine]} />
            <View style={[styles.block, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </ContentColumn>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.sm, paddingTop: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.md },
  block: { backgroundColor: colors.input, borderRadius: RADIUS.tile },
  longLine: { width: '70%', height: 16 },
  shortLine: { width: '40%', height: 12 },
}));
