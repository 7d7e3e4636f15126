import { useAccountServices } from '@/features/auth/presentation/hooks/useAccount';

import type { ReceiptCommands } from '../../data/receiptCommands';

/** The object and its functions keep their identity for the whole session. */
export function useReceiptCommands(): ReceiptCommands {
  return useAccountServices().commands;
}
