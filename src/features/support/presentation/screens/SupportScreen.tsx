import type { ReactNode } from 'react';

import { FormScrollView } from '@/components/form/FormScrollView';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import { ContactForm } from '../components/ContactForm';
import { FaqList } from '../components/FaqList';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('support.title')} />
      <FormScrollView>
        <FaqList />
        <ContactForm />
      </FormScrollView>
    </Screen>
  );
}
