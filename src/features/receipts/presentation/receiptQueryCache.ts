import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { ReceiptChange } from '../data/ReceiptTransaction';

/** The first element of the key of every query that reads more than one receipt. */
export const RECEIPTS_KEY = 'receipts';

export function getReceiptKey(id: string): QueryKey {
  return ['receipt', id];
}

export function updateReceiptQueries(queryClient: QueryClient, changes: ReceiptChange[]): void {
  for (const { id, current } of changes) {
    if (queryClient.getQueryState(getReceiptKey(id))) {
      queryClient.setQueryData(getReceiptKey(id), current);
    }
  }
  // Invalidation alone does not restart a query whose first fetch began before the change.
  const filters = { queryKey: [RECEIPTS_KEY] };
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}
