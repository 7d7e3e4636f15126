import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { hasConflict, type Receipt } from '@/features/receipts/domain/receipt';
import { ConflictNotice } from '@/features/receipts/presentation/components/ConflictNotice';
import { getErrorCodeMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

interface SendFailureNoticeProps {
  receipt: Receipt;
  onRetry: () => void;
}

export function SendFailureNotice({ receipt, onRetry }: SendFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (receipt.status !== 'failed') return null;
  if (hasConflict(receipt)) return <ConflictNotice receipt={receipt} />;
  return (
    <Banner
      variant="error"
      icon="error"
      message={getErrorCodeMessage(receipt.errorCode, t)}
      action={{ label: t('receipts.resend'), onPress: onRetry }}
    />
  );
}
