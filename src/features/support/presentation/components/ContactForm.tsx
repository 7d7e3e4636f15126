import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { ListSection } from '@/components/ListSection';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { sendSupportRequest } from '../../data/supportApi';
import {
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
  type SupportRequest,
  supportRequestSchema,
} from '../../domain/supportForms';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { useRetainedValues } from '../hooks/useRetainedValues';

export function ContactForm(): ReactNode {
  const { t } = useTranslation();
  const { retainedValues } = useRetainedValues<SupportRequest>();
  const form = useForm({
    resolver: zodResolver(supportRequestSchema),
    defaultValues: retainedValues ?? { subject: '', body: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmission(
    form,
    sendSupportRequest,
    t('support.contact.sent'),
  );
  return (
    <ListSection title={t('support.contact.title')}>
      <View style={styles.form}>
        <TextField
          control={form.control}
          name="subject"
          label={t('support.contact.subject')}
          placeholder={t('support.contact.subjectPlaceholder')}
          lengthLimit={MAX_SUBJECT_LENGTH}
          readOnly={isSubmitting}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <TextField
          control={form.control}
          name="body"
          label={t('support.contact.body')}
          placeholder={t('support.contact.bodyPlaceholder')}
          lengthLimit={MAX_BODY_LENGTH}
          readOnly={isSubmitting}
          multiline
        />
        <AppText variant="label" color="secondaryText">
          {t('support.contact.note')}
        </AppText>
        <Button label={t('support.send')} isLoading={isSubmitting} onPress={submitForm} />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg, padding: SPACING.lg } });
