import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import type { ReadStatus } from '../../domain/fieldStatus';

export function ConfidenceBadge({ status }: { status: ReadStatus }): ReactNode {
  const { t } = useTranslation();
  if (status.isRemembered) {
    return <Badge variant="success" icon="history" label={t('read.row.remembered')} />;
  }
  if (status.confidencePercent === null) return null;
  return (
    <Badge
      variant={status.isLowConfidence ? 'warning' : 'success'}
      icon={status.isLowConfidence ? 'error-outline' : 'check'}
      label={`${status.confidencePercent}%`}
    />
  );
}
