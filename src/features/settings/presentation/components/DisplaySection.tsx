import type { ReactNode } from 'react';

import { ListSection } from '@/components/ListSection';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { LANGUAGES } from '@/infrastructure/localization/translator';

import { usePreferencesStore } from '../preferencesStore';
import { PreferenceRow } from './PreferenceRow';

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const { language, appearance, setLanguage, setAppearance } = usePreferencesStore();
  return (
    <ListSection title={t('settings.display')}>
      <PreferenceRow
        icon="language"
        title={t('settings.language.title')}
        values={['system', ...LANGUAGES]}
        selectedValue={language}
        getLabel={(value) => t(`settings.language.${value}`)}
        onSelect={setLanguage}
      />
      <PreferenceRow
        icon="dark-mode"
        title={t('settings.appearance.title')}
        values={['system', 'light', 'dark']}
        selectedValue={appearance}
        getLabel={(value) => t(`settings.appearance.${value}`)}
        onSelect={setAppearance}
      />
    </ListSection>
  );
}
