import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ContentColumn } from '@/components/ContentColumn';
import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import { NoticeCard } from './NoticeCard';
import type { ReceiptFilter } from '../../domain/receiptFilter';

interface EmptyReceiptListProps {
  filter: ReceiptFilter;
  /** Whether the account has any receipt, regardless of `filter`. */
  hasReceipts: boolean;
  onResetFilter: () => void;
}

export function EmptyReceiptList({
  filter,
  hasReceipts,
  onResetFilter,
}: EmptyReceiptListProps): ReactNode {
  const { t } = useTranslation();
  if (!hasReceipts) {
    return (
      <EmptyState
        icon="receipt-long"
        title={t('receipts.empty.title')}
        message={t('receipts.empty.message')}
      />
    );
  }
  const isAllSent = filter.status === 'unsent' && !filter.period && !filter.searchText;
  const reason = isAllSent ? 'allSent' : 'noMatch';
  // A compact card at the top stays visible above the keyboard during a search.
  return (
    <ContentColumn>
      <NoticeCard
        icon={isAllSent ? 'task-alt' : 'search-off'}
        variant={isAllSent ? 'success' : 'info'}
        title={t(`receipts.${reason}.title`)}
        message={t(`receipts.${reason}.message`)}
      >
        <Button variant="outline" label={t('receipts.showAll')} onPress={onResetFilter} />
      </NoticeCard>
    </ContentColumn>
  );
}
