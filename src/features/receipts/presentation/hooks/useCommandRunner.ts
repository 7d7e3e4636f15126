import { showToast } from '@/components/Toast';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { getErrorMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import { useReceiptCommands } from './useReceiptCommands';
import type { ReceiptCommands } from '../../data/receiptCommands';

type CommandCall = (commands: ReceiptCommands) => Promise<unknown>;

interface CommandRunner {
  runCommand: (call: CommandCall) => void;
  isRunning: boolean;
}

/** Runs a receipt command for a button, and reports its failure in a toast. */
export function useCommandRunner(): CommandRunner {
  const { t } = useTranslation();
  const commands = useReceiptCommands();
  const { mutate, isPending } = useExclusiveMutation({
    mutationFn: (call: CommandCall) => call(commands),
    onError: (error) => showToast({ variant: 'error', message: getErrorMessage(error, t) }),
  });
  return { runCommand: mutate, isRunning: isPending };
}
