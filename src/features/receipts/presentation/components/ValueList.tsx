import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import type { DraftValues } from '../../domain/receipt';
import { formatDate, formatYen } from '../formatters';

interface ValueListProps {
  values: Partial<DraftValues>;
  otherValues: DraftValues;
}

/** Lists the entries of `values` that are set, and highlights those unlike `otherValues`. */
export function ValueList({ values, otherValues }: ValueListProps): ReactNode {
  const { language, t } = useTranslation();
  const styles = useStyles();
  const { amountYen, receiptDate, payee } = values;
  const rows = [
    {
      label: t('common.fields.amount'),
      text: amountYen ? formatYen(amountYen) : null,
      isDifferent: amountYen !== otherValues.amountYen,
    },
    {
      label: t('common.fields.date'),
      text: receiptDate ? formatDate(receiptDate, 'date', language) : null,
      isDifferent: receiptDate !== otherValues.receiptDate,
    },
    {
      label: t('common.fields.payee'),
      text: payee ?? null,
      isDifferent: payee !== otherValues.payee,
    },
  ];
  return rows.map(
    ({ label, text, isDifferent }) =>
      text !== null && (
        <View key={label} accessible style={styles.row}>
          <AppText variant="label" color="secondaryText">
            {label}
          </AppText>
          <AppText
            weight={isDifferent ? 'bold' : 'regular'}
            style={[styles.value, isDifferent && styles.differentValue]}
          >
            {text}
          </AppText>
        </View>
      ),
  );
}

const useStyles = createThemedStyles(({ variants }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1 },
  differentValue: { color: variants.warning.text },
}));
