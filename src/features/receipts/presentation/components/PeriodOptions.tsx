import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListSection } from '@/components/ListSection';
import { RadioRow } from '@/components/RadioRow';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import type { Period } from '../../domain/period';
import type { ReceiptFilter, ReceiptTotals } from '../../domain/receiptFilter';
import { useReceiptPeriods, useReceiptTotals } from '../hooks/useReceiptQueries';
import { formatPeriod, formatTotals } from '../receiptLabels';

interface PeriodOptionsProps {
  filter: ReceiptFilter;
  onSelect: (period: Period | null) => void;
}

/** Each option shows the count and total that the list will have once it is selected. */
export function PeriodOptions({ filter, onSelect }: PeriodOptionsProps): ReactNode {
  const { language, t } = useTranslation();
  const { data: overallTotals } = useReceiptTotals({ ...filter, period: null });
  const { data: fiscalYears } = useReceiptPeriods(filter);
  const selectedLabel = formatPeriod(filter.period, language, t);

  function renderOption(period: Period | null, totals?: ReceiptTotals): ReactNode {
    const label = formatPeriod(period, language, t);
    return (
      <RadioRow
        key={label}
        label={label}
        value={totals && formatTotals(totals, t)}
        isSelected={label === selectedLabel}
        onPress={() => onSelect(period)}
      />
    );
  }

  return (
    <View role="radiogroup" style={styles.options}>
      <AppText variant="label" color="secondaryText" style={styles.note}>
        {t('receipts.period.note')}
      </AppText>
      <ListSection>{renderOption(null, overallTotals)}</ListSection>
      {fiscalYears?.map(({ fiscalYear, months, ...yearTotals }) => (
        <ListSection key={fiscalYear}>
          {renderOption({ kind: 'fiscalYear', fiscalYear }, yearTotals)}
          {months.map(({ month, ...totals }) => renderOption({ kind: 'month', month }, totals))}
        </ListSection>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  note: { marginHorizontal: SPACING.xs },
});
