import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { usePayeeSuggestions } from '@/features/receipts/presentation/hooks/useReceiptQueries';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/infrastructure/theme/tokens';

import type { ReceiptEditor } from '../hooks/useReceiptEditor';

interface PayeeSuggestionsProps {
  /** An empty text suggests the most recent payees. */
  searchText: string;
  editor: ReceiptEditor;
}

export function PayeeSuggestions({ searchText, editor }: PayeeSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const payees = usePayeeSuggestions(searchText).filter((payee) => payee !== editor.values.payee);

  function selectPayee(payee: string): void {
    editor.enterText('payee', payee);
    editor.stopEditing();
  }

  if (payees.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('read.suggestions')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {payees.map((payee) => (
        <Touchable key={payee} onPress={() => selectPayee(payee)} style={styles.chip}>
          <Icon name="history" color={colors.link} size={18} />
          <AppText color="link" weight="semibold" numberOfLines={1} style={styles.label}>
            {payee}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ variants }) => ({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 260,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: variants.info.fill,
  },
  label: { flexShrink: 1 },
}));
