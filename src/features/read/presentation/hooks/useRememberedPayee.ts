import { skipToken, useQuery } from '@tanstack/react-query';

import { useReceiptQueries } from '@/features/receipts/presentation/hooks/useReceiptQueries';

/** Returns the payee that the user had confirmed for `registrationNumber` when Read opened. */
export function useRememberedPayee(registrationNumber: string | null): string | null {
  const queries = useReceiptQueries();
  const { data } = useQuery({
    queryKey: ['rememberedPayee', registrationNumber],
    queryFn: registrationNumber ? () => queries.findRememberedPayee(registrationNumber) : skipToken,
  });
  return data ?? null;
}
