import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/infrastructure/api/useIsOnline';
import { getErrorCodeMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import { NoticeCard } from './NoticeCard';
import { hasConflict, type ReceiptSummary } from '../../domain/receipt';
import { useCommandRunner } from '../hooks/useCommandRunner';

/** Says what happens next to a receipt that is being sent, has failed or is locked. */
export function StatusNotice({ receipt }: { receipt: ReceiptSummary }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { runCommand } = useCommandRunner();
  switch (receipt.status) {
    case 'queued':
      return isOnline ? (
        <Banner icon="schedule" variant="info" message={t('detail.queued')} />
      ) : (
        <Banner icon="cloud-off" variant="neutral" message={t('receipts.offline')} />
      );
    case 'sending':
      return <Banner icon="cloud-upload" variant="info" message={t('detail.sending')} />;
    case 'failed':
      return (
        !hasConflict(receipt) && (
          <Banner
            icon="error"
            variant="error"
            message={getErrorCodeMessage(receipt.errorCode, t)}
            action={{
              label: t('receipts.resend'),
              onPress: () => runCommand((commands) => commands.retryReceipt(receipt.id)),
            }}
          />
        )
      );
    case 'imported':
      return (
        <NoticeCard
          icon="lock"
          variant="locked"
          title={t('detail.locked.title')}
          message={t('detail.locked.message')}
        />
      );
    default:
      return null;
  }
}
