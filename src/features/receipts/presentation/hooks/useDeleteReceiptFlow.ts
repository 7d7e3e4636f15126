import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { showToast } from '@/components/Toast';
import { useAppServices } from '@/infrastructure/device/AppServices';
import type { ConfirmationRequest } from '@/infrastructure/device/dialogs';
import { getErrorMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import type { Translate } from '@/infrastructure/localization/translator';

import { useReceiptCommands } from './useReceiptCommands';
import type { Receipt } from '../../domain/receipt';

interface DeleteReceiptFlow {
  /** Asks for confirmation first. Resolves to whether the receipt was deleted; never rejects. */
  requestDelete: (receipt: Receipt) => Promise<boolean>;
  isDeleting: boolean;
}

function createConfirmationRequest(receipt: Receipt, t: Translate): ConfirmationRequest {
  const labels = { confirmLabel: t('common.delete'), cancelLabel: t('common.cancel') };
  if (receipt.status === 'imported') {
    return {
      title: t('detail.delete.importedTitle'),
      message: t('detail.delete.importedMessage'),
      ...labels,
    };
  }
  return {
    title: t('detail.delete.title'),
    message: t(`detail.delete.${receipt.mayExistOnServer ? 'sentMessage' : 'unsentMessage'}`),
    ...labels,
  };
}

export function useDeleteReceiptFlow(): DeleteReceiptFlow {
  const { t } = useTranslation();
  const { dialogs } = useAppServices();
  const commands = useReceiptCommands();
  const { mutateAsync: deleteReceipt, isPending: isDeleting } = useMutation({
    mutationFn: ({ id, status }: Receipt) =>
      status === 'imported' ? commands.deleteLocalCopy(id) : commands.deleteReceipt(id),
  });
  // A second press can arrive before the dialog covers the button.
  const isDialogOpen = useRef(false);

  async function requestDelete(receipt: Receipt): Promise<boolean> {
    if (isDialogOpen.current) return false;
    isDialogOpen.current = true;
    const isConfirmed = await dialogs.confirmDestructiveAction(
      createConfirmationRequest(receipt, t),
    );
    isDialogOpen.current = false;
    if (!isConfirmed) return false;

    try {
      await deleteReceipt(receipt);
    } catch (error) {
      const message = t('detail.delete.failed', { reason: getErrorMessage(error, t) });
      showToast({ variant: 'error', message });
      return false;
    }
    showToast({ variant: 'success', message: t('detail.delete.done') });
    return true;
  }

  return { requestDelete, isDeleting };
}
