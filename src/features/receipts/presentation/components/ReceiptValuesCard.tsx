import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { MAX_AMOUNT_FONT_SCALE, SPACING } from '@/infrastructure/theme/tokens';

import type { ReceiptSummary } from '../../domain/receipt';
import { formatFullDate, formatYen } from '../formatters';
import { StatusBadge } from './StatusBadge';

export function ReceiptValuesCard({ receipt }: { receipt: ReceiptSummary }): ReactNode {
  const { language, t } = useTranslation();
  const { amountYen, receiptDate, payee, status } = receipt;
  return (
    <Card style={styles.card}>
      <View style={styles.amountLine}>
        <AppText
          selectable
          variant="title"
          color="primary"
          maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
        >
          {amountYen === null ? t('receipts.missing.amount') : formatYen(amountYen)}
        </AppText>
        <StatusBadge status={status} />
      </View>
      <AppText selectable variant="heading">
        {payee ?? t('receipts.missing.payee')}
      </AppText>
      <AppText selectable variant="label" color="secondaryText">
        {receiptDate === null ? t('receipts.missing.date') : formatFullDate(receiptDate, language)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  amountLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
