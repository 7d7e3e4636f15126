import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { hasConflict, type ReceiptSummary } from '../../domain/receipt';
import { getErrorCodeMessage } from '../errorMessages';
import { useCommandRunner } from '../hooks/useCommandRunner';
import { useOpenReceipt } from '../hooks/useOpenReceipt';

export function SendFailureRow({ receipt }: { receipt: ReceiptSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openReceipt = useOpenReceipt();
  const { runCommand, isRunning } = useCommandRunner();
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.message}>
        {getErrorCodeMessage(receipt.errorCode, t)}
      </AppText>
      {hasConflict(receipt) ? (
        <Button
          variant="link"
          label={t('receipts.review')}
          onPress={() => openReceipt(receipt)}
          style={styles.button}
        />
      ) : (
        <Button
          variant="link"
          label={t('receipts.resend')}
          disabled={isRunning}
          onPress={() => runCommand((commands) => commands.retryReceipt(receipt.id))}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, variants }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  message: { flex: 1, paddingVertical: SPACING.sm, color: variants.error.text },
  button: { marginRight: -SPACING.sm },
}));
