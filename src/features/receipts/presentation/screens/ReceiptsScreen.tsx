import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/Screen';
import { SearchBar } from '@/components/SearchBar';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import { ALL_RECEIPTS } from '../../domain/receiptFilter';
import { EmptyReceiptList } from '../components/EmptyReceiptList';
import { FiscalYearTotal } from '../components/FiscalYearTotal';
import { OfflineBanner } from '../components/OfflineBanner';
import { PeriodBar } from '../components/PeriodBar';
import { ReceiptList } from '../components/ReceiptList';
import { useReceiptTotals, useUnsentCount } from '../hooks/useReceiptQueries';

function FilteredReceipts(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(ALL_RECEIPTS);
  const [searchBarKey, setSearchBarKey] = useState(0);
  const { data: overallTotals } = useReceiptTotals(ALL_RECEIPTS);
  const unsentCount = useUnsentCount();
  // True while the count loads, so that the header keeps its height in the usual case.
  const hasReceipts = overallTotals?.count !== 0;
  const unsentLabel = t('receipts.filters.unsent');

  function resetFilter(): void {
    setFilter(ALL_RECEIPTS);
    setSearchBarKey(searchBarKey + 1);
  }

  return (
    <>
      <TabHeader title={t('common.tabs.receipts')} accessory={hasReceipts && <FiscalYearTotal />}>
        {(hasReceipts || filter.searchText !== '') && (
          <SearchBar
            key={searchBarKey}
            label={t('receipts.search')}
            clearLabel={t('receipts.clearSearch')}
            onChangeText={(searchText) => setFilter({ ...filter, searchText })}
          />
        )}
        <SegmentedControl
          options={[
            { value: 'all', label: t('receipts.filters.all') },
            { value: 'unsent', label: unsentCount ? `${unsentLabel} ${unsentCount}` : unsentLabel },
            { value: 'sent', label: t('receipts.filters.sent') },
          ]}
          selectedValue={filter.status}
          onSelect={(status) => setFilter({ ...filter, status })}
        />
      </TabHeader>
      <ReceiptList
        filter={filter}
        header={
          <>
            <OfflineBanner />
            {hasReceipts && (
              <PeriodBar
                filter={filter}
                onPeriodChange={(period) => setFilter({ ...filter, period })}
              />
            )}
          </>
        }
        emptyState={
          overallTotals && (
            <EmptyReceiptList
              filter={filter}
              hasReceipts={hasReceipts}
              onResetFilter={resetFilter}
            />
          )
        }
      />
    </>
  );
}

export function ReceiptsScreen(): ReactNode {
  // Unmounting during a capture resets the filter and the scroll offset, which could otherwise
  // hide the receipt that the user has just sent.
  const isCapturing = useNavigationState(({ index, routes }) => routes[index].name === 'Capture');
  // `useNavigationState` misses a tab change through the `screen` parameter, which Read uses.
  const isFocused = useIsFocused();
  return <Screen>{(isFocused || !isCapturing) && <FilteredReceipts />}</Screen>;
}
