import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FormScrollView } from '@/components/form/FormScrollView';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import { sendFeedback } from '../../data/supportApi';
import { type Feedback, feedbackSchema, MAX_COMMENT_LENGTH } from '../../domain/supportForms';
import { RatingField } from '../components/RatingField';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { useRetainedValues } from '../hooks/useRetainedValues';

export function FeedbackScreen(): ReactNode {
  const { t } = useTranslation();
  const { retainedValues } = useRetainedValues<Feedback>();
  const form = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: retainedValues ?? { rating: undefined, comment: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmission(
    form,
    sendFeedback,
    t('support.feedback.sent'),
  );
  return (
    <Screen>
      <StackHeader title={t('support.feedback.title')} />
      <FormScrollView>
        <RatingField control={form.control} />
        <TextField
          control={form.control}
          name="comment"
          label={t('support.feedback.comment')}
          placeholder={t('support.feedback.commentPlaceholder')}
          lengthLimit={MAX_COMMENT_LENGTH}
          readOnly={isSubmitting}
          multiline
        />
        <Button
          label={t('support.send')}
          isLoading={isSubmitting}
          onPress={submitForm}
          style={styles.sendButton}
        />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ sendButton: { marginTop: 'auto' } });
