import { showToast } from '@/components/Toast';
import { useSignOut } from '@/features/auth/presentation/hooks/useAccount';
import { UNSENT_STATUSES } from '@/features/receipts/domain/receiptStatus';
import { useReceiptQueries } from '@/features/receipts/presentation/hooks/useReceiptQueries';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useAppServices } from '@/infrastructure/device/AppServices';
import { getErrorMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

/** Returns a function that signs out after a confirmation, which warns about unsent receipts. */
export function useSignOutFlow(): () => void {
  const { t } = useTranslation();
  const { dialogs } = useAppServices();
  const queries = useReceiptQueries();
  const signOut = useSignOut();

  async function confirmAndSignOut(): Promise<void> {
    const unsentCount = await queries.countReceipts(UNSENT_STATUSES);
    const prompt = unsentCount > 0 ? 'withUnsent' : 'withoutUnsent';
    const isConfirmed = await dialogs.confirmDestructiveAction({
      title: t(`settings.signOut.${prompt}.title`, { count: unsentCount }),
      message: t(`settings.signOut.${prompt}.message`),
      confirmLabel: t(`settings.signOut.${prompt}.confirm`),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      await signOut({ shouldDiscardUnsent: unsentCount > 0 });
    }
  }

  const { mutate } = useExclusiveMutation<void, void>({
    mutationFn: confirmAndSignOut,
    onError: (error) => {
      const message = t('settings.signOut.failed', { reason: getErrorMessage(error, t) });
      showToast({ variant: 'error', message });
    },
  });
  return mutate;
}
