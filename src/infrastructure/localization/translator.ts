import { I18n } from 'i18n-js';

import { auth } from './locales/auth';
import { capture } from './locales/capture';
import { common } from './locales/common';
import { crop } from './locales/crop';
import { detail } from './locales/detail';
import { errors } from './locales/errors';
import { guidelines } from './locales/guidelines';
import { read } from './locales/read';
import { receipts } from './locales/receipts';
import { settings } from './locales/settings';
import { support } from './locales/support';

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CATALOGS = {
  auth,
  capture,
  common,
  crop,
  detail,
  errors,
  guidelines,
  read,
  receipts,
  settings,
  support,
};

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = KeyPath<{
  [Name in keyof typeof CATALOGS]: (typeof CATALOGS)[Name]['ja'];
}>;
export type Translate = (key: MessageKey, parameters?: Record<string, string | number>) => string;

const i18n = new I18n();
for (const [name, catalog] of Object.entries(CATALOGS)) {
  i18n.store({ ja: { [name]: catalog.ja }, en: { [name]: catalog.en } });
}

export function createTranslator(language: Language): Translate {
  return (key, parameters) => i18n.t(key, { ...parameters, locale: language });
}
