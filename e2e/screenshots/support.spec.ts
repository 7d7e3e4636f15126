import type { Page, Route } from '@playwright/test';

import type { Translate } from '@/infrastructure/localization/translator';

import { openTab, pressButton, waitForToast } from '../support/controls';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import { openAppWithNewAccount } from '../support/session';

interface FormSteps {
  /** The API path and the prefix of the screenshots. */
  name: string;
  title: string;
  successMessage: string;
  fillForm: () => Promise<void>;
}

async function saveFormStates(page: Page, t: Translate, steps: FormSteps) {
  const { name, title, successMessage, fillForm } = steps;
  const sendButton = page.getByRole('button', { name: t('support.send'), exact: true });
  const scrollToEnd = () => sendButton.evaluate((button) => button.scrollIntoView());
  await saveScreenshots(page, `${name}-empty`, scrollToEnd);

  await sendButton.click();
  await saveScreenshots(page, `${name}-invalid`, scrollToEnd);

  await fillForm();
  const pendingRoute = new Promise<Route>((resolve) =>
    page.route(`${API_URL}/${name}`, resolve, { times: 1 }),
  );
  await sendButton.click();
  await saveScreenshots(page, `${name}-submitting`, scrollToEnd);
  await (await pendingRoute).abort();

  await page.context().setOffline(true);
  await saveScreenshots(page, `${name}-failed`, async () => {
    await scrollToEnd();
    await sendButton.click();
    await waitForToast(page, t('errors.codes.offline'));
  });
  await page.context().setOffline(false);

  await pressButton(page, t('common.back'));
  await saveScreenshots(page, `${name}-discard-guard`);
  await pressButton(page, t('support.discard.confirm'));

  await saveScreenshots(page, `${name}-success`, async () => {
    await pressButton(page, title);
    await fillForm();
    await sendButton.click();
    await sendButton.waitFor({ state: 'detached' });
    await waitForToast(page, successMessage);
  });
}

test.beforeEach(async ({ page, t }) => {
  await openAppWithNewAccount(page, t);
  await openTab(page, t, 'settings');
});

test('support', async ({ page, t }) => {
  await pressButton(page, t('support.title'));
  await pressButton(page, t('support.faq.offline.question'));
  await saveScreenshots(page, 'support-faq');

  await saveFormStates(page, t, {
    name: 'support',
    title: t('support.title'),
    successMessage: t('support.contact.sent'),
    async fillForm() {
      await page.getByLabel(t('support.contact.subject')).fill('送信できない');
      await page.getByLabel(t('support.contact.body')).fill('昨日から「送信失敗」と表示されます。');
    },
  });
});

test('feedback', async ({ page, t }) => {
  await pressButton(page, t('support.feedback.title'));

  await saveFormStates(page, t, {
    name: 'feedback',
    title: t('support.feedback.title'),
    successMessage: t('support.feedback.sent'),
    async fillForm() {
      await page.getByRole('radio', { name: '4' }).click();
      await page.getByLabel(t('support.feedback.comment')).fill('月末の整理が楽になりました。');
    },
  });
});
