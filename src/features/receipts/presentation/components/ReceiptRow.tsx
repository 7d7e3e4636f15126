import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import type { ReceiptSummary } from '../../domain/receipt';
import { formatYen } from '../formatters';
import { ReceiptRowNotice } from './ReceiptRowNotice';
import { useOpenReceipt } from '../hooks/useOpenReceipt';
import { formatListDate } from '../receiptLabels';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { StatusBadge } from './StatusBadge';

export function ReceiptRow({ receipt }: { receipt: ReceiptSummary }): ReactNode {
  const { language, t } = useTranslation();
  const openReceipt = useOpenReceipt();
  const { amountYen, receiptDate, payee, status } = receipt;
  const payeeText = payee ?? t('receipts.missing.payee');
  const amountText = amountYen === null ? t('receipts.missing.amount') : formatYen(amountYen);
  const dateText =
    receiptDate === null ? t('receipts.missing.date') : formatListDate(receiptDate, language);
  return (
    <Card>
      <Touchable
        aria-label={[payeeText, amountText, dateText, t(`receipts.status.${status}`)].join(', ')}
        onPress={() => openReceipt(receipt)}
        style={styles.row}
      >
        <ReceiptThumbnail receipt={receipt} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText
              weight="bold"
              color={payee === null ? 'secondaryText' : 'text'}
              numberOfLines={2}
              style={styles.payee}
            >
              {payeeText}
            </AppText>
            <AppText
              variant={amountYen === null ? 'label' : 'heading'}
              color={amountYen === null ? 'secondaryText' : 'primary'}
            >
              {amountText}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText variant="label" color="secondaryText" style={styles.date}>
              {dateText}
            </AppText>
            <StatusBadge status={status} />
          </View>
        </View>
      </Touchable>
      {(status === 'failed' || receipt.unappliedEdits) && (
        <ReceiptRowNotice key={receipt.id} receipt={receipt} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.xs },
  // With large text, the amount and the badge wrap onto lines of their own.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  payee: { flexGrow: 1, width: '55%' },
  date: { flexGrow: 1, flexShrink: 1 },
});
