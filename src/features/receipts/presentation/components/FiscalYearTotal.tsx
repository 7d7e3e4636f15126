import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { MAX_BAR_FONT_SCALE } from '@/infrastructure/theme/tokens';

import { getFiscalYear } from '../../domain/period';
import { ALL_RECEIPTS } from '../../domain/receiptFilter';
import { formatYen } from '../formatters';
import { useReceiptTotals } from '../hooks/useReceiptQueries';
import { formatFiscalEraYear } from '../receiptLabels';

export function FiscalYearTotal(): ReactNode {
  const { language, t } = useTranslation();
  const fiscalYear = getFiscalYear(useToday());
  const { data: totals } = useReceiptTotals({
    ...ALL_RECEIPTS,
    period: { kind: 'fiscalYear', fiscalYear },
  });
  if (!totals) return null;
  const eraYear = formatFiscalEraYear(fiscalYear, language) ?? '';
  const title = t('receipts.period.fiscalYearTotal', { year: fiscalYear, eraYear });
  const total = formatYen(totals.totalYen);
  return (
    <View accessible aria-label={`${title}: ${total}`} style={styles.container}>
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </AppText>
      <AppText variant="heading" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {total}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'flex-end', marginLeft: 'auto' } });
