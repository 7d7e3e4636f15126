import { createContext, type ReactNode, use } from 'react';

import { createTranslator, type Language, type Translate } from './translator';

interface Localization {
  language: Language;
  t: Translate;
}

const LOCALIZATIONS: Record<Language, Localization> = {
  ja: { language: 'ja', t: createTranslator('ja') },
  en: { language: 'en', t: createTranslator('en') },
};

const LocalizationContext = createContext(LOCALIZATIONS.ja);

interface LocalizationProviderProps {
  language: Language;
  children: ReactNode;
}

export function LocalizationProvider({ language, children }: LocalizationProviderProps): ReactNode {
  return <LocalizationContext value={LOCALIZATIONS[language]}>{children}</LocalizationContext>;
}

export function useTranslation(): Localization {
  return use(LocalizationContext);
}
