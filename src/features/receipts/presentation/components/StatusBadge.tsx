import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import type { ColorVariant } from '@/infrastructure/theme/colors';

import type { ReceiptStatus } from '../../domain/receiptStatus';

const BADGE_PROPS: Record<ReceiptStatus, { icon: IconName; variant: ColorVariant }> = {
  draft: { icon: 'edit', variant: 'neutral' },
  queued: { icon: 'schedule', variant: 'info' },
  sending: { icon: 'cloud-upload', variant: 'info' },
  sent: { icon: 'check-circle', variant: 'success' },
  imported: { icon: 'lock', variant: 'locked' },
  failed: { icon: 'error', variant: 'error' },
};

export function StatusBadge({ status }: { status: ReceiptStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`receipts.status.${status}`)} {...BADGE_PROPS[status]} />;
}
