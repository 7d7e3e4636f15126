import { showToast } from '@/components/Toast';
import { getErrorMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import type { MessageKey } from '@/infrastructure/localization/translator';

interface ReadToasts {
  showInfo: (key: MessageKey) => void;
  showError: (error: unknown) => void;
  showReadFailure: () => void;
}

/** At the bottom, a toast would cover a row or lie behind the keyboard. */
const TOAST_POSITION = 'top';

export function useReadToasts(): ReadToasts {
  const { t } = useTranslation();
  return {
    showInfo: (key) => showToast({ variant: 'info', message: t(key), position: TOAST_POSITION }),
    showError: (error) =>
      showToast({ variant: 'error', message: getErrorMessage(error, t), position: TOAST_POSITION }),
    showReadFailure: () =>
      showToast({ variant: 'error', message: t('read.failed'), position: TOAST_POSITION }),
  };
}
