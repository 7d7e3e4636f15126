import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorCode } from '@/common/appError';
import { showToast } from '@/components/Toast';
import { useApiClient } from '@/features/auth/presentation/hooks/useAccount';
import { createId } from '@/infrastructure/device/createId';
import { getErrorMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import { useDiscardGuard } from './useDiscardGuard';
import { useRetainedValues } from './useRetainedValues';
import type { SendForm } from '../../data/supportApi';

interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
}

/** Validates and sends a form. Success closes the screen; failure offers a retry in a toast. */
export function useFormSubmission<Values extends FieldValues>(
  { control, handleSubmit }: UseFormReturn<Values>,
  sendForm: SendForm<Values>,
  successMessage: string,
): FormSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useApiClient();
  const { isDirty } = useFormState({ control });
  const { retainedValues, retainValues } = useRetainedValues<Values>();
  // Every attempt uses this id, so a retry after a lost reply stores no second record.
  const [submissionId] = useState(() => createId());
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (values: Values) => sendForm(client, submissionId, values),
    onSuccess: () => showToast({ variant: 'success', message: successMessage }),
    onError: (error, values) => {
      if (getErrorCode(error) === 'unauthorized') retainValues(values);
    },
  });

  useDiscardGuard((isDirty || retainedValues !== undefined) && !isSuccess);
  // An effect, because the guard is disabled only after the render in which `isSuccess` is true.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  function submitForm(): void {
    void handleSubmit((values) => {
      Keyboard.dismiss();
      mutate(values, {
        onError: (error) =>
          showToast({
            variant: 'error',
            message: t('support.sendFailed', { reason: getErrorMessage(error, t) }),
            action: { label: t('common.retry'), onPress: submitForm },
          }),
      });
    })();
  }

  return { submitForm, isSubmitting: isPending };
}
