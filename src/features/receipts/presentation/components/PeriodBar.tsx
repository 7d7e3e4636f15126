import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ContentColumn } from '@/components/ContentColumn';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import type { Period } from '../../domain/period';
import type { ReceiptFilter } from '../../domain/receiptFilter';
import { useReceiptTotals } from '../hooks/useReceiptQueries';
import { formatPeriod, formatTotals } from '../receiptLabels';
import { PeriodOptions } from './PeriodOptions';

interface PeriodBarProps {
  filter: ReceiptFilter;
  onPeriodChange: (period: Period | null) => void;
}

/** The period picker, beside the count and total of the receipts that match `filter`. */
export function PeriodBar({ filter, onPeriodChange }: PeriodBarProps): ReactNode {
  const { language, t } = useTranslation();
  const { colors } = useTheme();
  const { data: totals } = useReceiptTotals(filter);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const periodLabel = formatPeriod(filter.period, language, t);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function selectPeriod(period: Period | null): void {
    setIsPickerVisible(false);
    onPeriodChange(period);
  }

  return (
    <ContentColumn style={styles.bar}>
      <Touchable
        aria-label={t('receipts.period.button', { period: periodLabel })}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText variant="label" weight="bold" color="link" style={styles.label}>
          {periodLabel}
        </AppText>
        <Icon name="expand-more" color={colors.link} size={20} />
      </Touchable>
      {totals && (
        <AppText
          aria-live="polite"
          variant="label"
          weight="bold"
          color="secondaryText"
          style={styles.totals}
        >
          {formatTotals(totals, t)}
        </AppText>
      )}
      <Sheet
        title={t('receipts.period.title')}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      >
        <PeriodOptions filter={filter} onSelect={selectPeriod} />
      </Sheet>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg + SPACING.xs,
  },
  button: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', minHeight: 48 },
  label: { flexShrink: 1 },
  totals: { flexShrink: 1, paddingVertical: SPACING.sm },
});
