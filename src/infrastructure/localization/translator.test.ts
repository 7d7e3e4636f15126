import { CATALOGS, createTranslator } from './translator';

test('interpolates parameters in the requested language', () => {
  const t = createTranslator('ja');

  expect(t('common.tabs.receiptsWithFailures', { count: 2 })).toBe('領収書、送信失敗 2件');
});

test.each(Object.entries(CATALOGS))(
  '%s has the same placeholders in both languages',
  (_name, { ja, en }) => {
    const listPlaceholders = (messages) => new Set(JSON.stringify(messages).match(/%\{\w+\}/g));

    expect(listPlaceholders(en)).toEqual(listPlaceholders(ja));
  },
);
