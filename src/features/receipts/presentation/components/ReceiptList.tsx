import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { ContentColumn } from '@/components/ContentColumn';
import { showToast } from '@/components/Toast';
import { useReceiptRefresh } from '@/features/sync/presentation/hooks/useReceiptRefresh';
import { getErrorMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';
import { useTabBarInset } from '@/navigation/tabBarLayout';

import { LoadError } from './LoadError';
import { ReceiptListSkeleton } from './ReceiptListSkeleton';
import { ReceiptRow } from './ReceiptRow';
import type { ReceiptSummary } from '../../domain/receipt';
import type { ReceiptFilter } from '../../domain/receiptFilter';
import { useReceiptList } from '../hooks/useReceiptQueries';

interface ReceiptListProps {
  filter: ReceiptFilter;
  header: ReactElement;
  emptyState?: ReactElement;
}

function renderReceipt({ item }: ListRenderItemInfo<ReceiptSummary>): ReactElement {
  return (
    <ContentColumn style={styles.item}>
      <ReceiptRow receipt={item} />
    </ContentColumn>
  );
}

export function ReceiptList({ filter, header, emptyState }: ReceiptListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useTabBarInset();
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useReceiptList(filter);
  const { refreshList, isRefreshing } = useReceiptRefresh();
  const listRef = useRef<FlashListRef<ReceiptSummary>>(null);
  const [rowCountAtEnd, setRowCountAtEnd] = useState(0);
  const needsNextPage = hasNextPage && rowCountAtEnd === data?.length && !error;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter]);
  // A change to any receipt cancels a running fetch, so the request is repeated until rows arrive.
  useEffect(() => {
    if (needsNextPage && !isFetching) {
      void fetchNextPage();
    }
  }, [needsNextPage, isFetching, fetchNextPage]);

  function handleRefresh(): void {
    refreshList().catch((refreshError) => {
      const message = t('receipts.refreshFailed', { reason: getErrorMessage(refreshError, t) });
      showToast({ variant: 'error', message });
    });
  }

  if (!data) return error ? <LoadError error={error} onRetry={refetch} /> : <ReceiptListSkeleton />;
  return (
    <FlashList
      ref={listRef}
      testID="receipt-list"
      data={data}
      renderItem={renderReceipt}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={() => setRowCountAtEnd(data.length)}
      onEndReachedThreshold={2}
      // The default keeps the old first row in view, which hides a new receipt above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          colors={[colors.primary]}
          tintColor={colors.secondaryText}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.sm } });
