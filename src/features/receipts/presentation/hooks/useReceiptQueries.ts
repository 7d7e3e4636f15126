import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccountServices } from '@/features/auth/presentation/hooks/useAccount';

import {
  type DuplicateCriteria,
  PAGE_SIZE,
  type PageCursor,
  type ReceiptQueries,
} from '../../data/ReceiptQueries';
import type { FiscalYearTotals } from '../../domain/period';
import type { Receipt, ReceiptSummary } from '../../domain/receipt';
import type { ReceiptFilter, ReceiptTotals } from '../../domain/receiptFilter';
import { type ReceiptStatus, UNSENT_STATUSES } from '../../domain/receiptStatus';
import { getReceiptKey, RECEIPTS_KEY } from '../receiptQueryCache';

/** For a single read inside an event handler. The hooks below update by themselves. */
export function useReceiptQueries(): ReceiptQueries {
  return useAccountServices().sync.queries;
}

/** `data` is `null` if the receipt does not exist, as after a deletion on another device. */
export function useReceipt(id: string): UseQueryResult<Receipt | null> {
  const queries = useReceiptQueries();
  return useQuery({ queryKey: getReceiptKey(id), queryFn: () => queries.findReceipt(id) });
}

function flattenPages({ pages }: InfiniteData<ReceiptSummary[]>): ReceiptSummary[] {
  return pages.flat();
}

/** Newest first. The previous filter's rows stay in `data` until the new rows are loaded. */
export function useReceiptList(filter: ReceiptFilter): UseInfiniteQueryResult<ReceiptSummary[]> {
  const queries = useReceiptQueries();
  return useInfiniteQuery({
    queryKey: [RECEIPTS_KEY, 'list', filter],
    queryFn: ({ pageParam }) => queries.listPage(filter, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useReceiptTotals(filter: ReceiptFilter): UseQueryResult<ReceiptTotals> {
  const queries = useReceiptQueries();
  return useQuery({
    queryKey: [RECEIPTS_KEY, 'totals', filter],
    queryFn: () => queries.getTotals(filter),
    placeholderData: keepPreviousData,
  });
}

export function useReceiptPeriods(filter: ReceiptFilter): UseQueryResult<FiscalYearTotals[]> {
  const queries = useReceiptQueries();
  return useQuery({
    queryKey: [RECEIPTS_KEY, 'periods', filter],
    queryFn: () => queries.listPeriods(filter),
    placeholderData: keepPreviousData,
  });
}

function useStatusCount(statuses: ReceiptStatus[]): number {
  const queries = useReceiptQueries();
  const { data } = useQuery({
    queryKey: [RECEIPTS_KEY, 'count', statuses],
    queryFn: () => queries.countReceipts(statuses),
  });
  return data ?? 0;
}

export function useUnsentCount(): number {
  return useStatusCount(UNSENT_STATUSES);
}

export function useFailedCount(): number {
  return useStatusCount(['failed']);
}

export function usePossibleDuplicates(criteria: DuplicateCriteria): ReceiptSummary[] {
  const queries = useReceiptQueries();
  const { id, receiptDate, amountYen } = criteria;
  const { data } = useQuery({
    queryKey: [RECEIPTS_KEY, 'duplicates', id, receiptDate, amountYen],
    queryFn: () => queries.listDuplicates({ id, receiptDate, amountYen }),
  });
  return data ?? [];
}

export function usePayeeSuggestions(text: string): string[] {
  const queries = useReceiptQueries();
  const { data } = useQuery({
    queryKey: [RECEIPTS_KEY, 'payees', text],
    queryFn: () => queries.listPayees(text),
    placeholderData: keepPreviousData,
  });
  return data ?? [];
}
