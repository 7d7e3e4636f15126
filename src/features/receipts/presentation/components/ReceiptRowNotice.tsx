import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { getErrorCodeMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { hasConflict, type ReceiptSummary } from '../../domain/receipt';
import { useCommandRunner } from '../hooks/useCommandRunner';
import { useOpenReceipt } from '../hooks/useOpenReceipt';

/** The footer of a list row whose receipt has failed or has edits that were not applied. */
export function ReceiptRowNotice({ receipt }: { receipt: ReceiptSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openReceipt = useOpenReceipt();
  const { runCommand, isRunning } = useCommandRunner();
  const hasFailed = receipt.status === 'failed';
  return (
    <View style={styles.row}>
      <AppText variant="label" style={[styles.message, hasFailed ? styles.error : styles.warning]}>
        {hasFailed
          ? getErrorCodeMessage(receipt.errorCode, t)
          : t('receipts.conflict.unappliedTitle')}
      </AppText>
      {hasFailed && !hasConflict(receipt) ? (
        <Button
          variant="link"
          label={t('receipts.resend')}
          disabled={isRunning}
          onPress={() => runCommand((commands) => commands.retryReceipt(receipt.id))}
          style={styles.button}
        />
      ) : (
        <Button
          variant="link"
          label={t('receipts.review')}
          onPress={() => openReceipt(receipt)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, variants }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  message: { flexGrow: 1, width: '65%', paddingVertical: SPACING.sm },
  error: { color: variants.error.text },
  warning: { color: variants.warning.text },
  button: { marginRight: -SPACING.sm },
}));
