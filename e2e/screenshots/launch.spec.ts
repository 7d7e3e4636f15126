// Uses Playwright's own `test`, because React logs the error that this state is about.
import { expect, test } from '@playwright/test';

import { createTranslator, type Language } from '@/infrastructure/localization/translator';

import { saveScreenshots } from '../support/screenshots';

test('error boundary', async ({ page, locale }) => {
  const t = createTranslator(locale as Language);
  await page.route(/Outfit_600SemiBold\.ttf/, (route) => route.abort());
  await page.goto('/');
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await saveScreenshots(page, 'launch-error');
});
