import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

export function ReadScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('read.title')} />
    </Screen>
  );
}
