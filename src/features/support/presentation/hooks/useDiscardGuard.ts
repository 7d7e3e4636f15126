import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { hideToast } from '@/components/Toast';
import { useAppServices } from '@/infrastructure/device/AppServices';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

/** Asks for confirmation before Back or a swipe closes a screen that has unsent input. */
export function useDiscardGuard(hasUnsentInput: boolean): void {
  const { t } = useTranslation();
  const { dialogs } = useAppServices();
  const navigation = useNavigation();
  usePreventRemove(hasUnsentInput, async ({ data }) => {
    const isConfirmed = await dialogs.confirmDestructiveAction({
      title: t('support.discard.title'),
      message: t('support.discard.message'),
      confirmLabel: t('support.discard.confirm'),
      cancelLabel: t('support.discard.cancel'),
    });
    if (isConfirmed) {
      // The Retry button of a visible toast would send the discarded input.
      hideToast();
      navigation.dispatch(data.action);
    }
  });
}
