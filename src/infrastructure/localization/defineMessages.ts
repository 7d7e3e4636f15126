/** English plural forms, which the `count` parameter selects. Japanese has one form. */
interface PluralForms {
  one: string;
  other: string;
}

type EnglishMessages<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string
    ? string | PluralForms
    : EnglishMessages<Messages[Key]>;
};

interface MessageCatalog<Messages> {
  ja: Messages;
  en: EnglishMessages<NoInfer<Messages>>;
}

/** Makes a missing or extra English key a type error. */
export function defineMessages<Messages>(
  catalog: MessageCatalog<Messages>,
): MessageCatalog<Messages> {
  return catalog;
}
