import type { Page } from '@playwright/test';

import type { Translate } from '@/infrastructure/localization/translator';

import { getReceiptRow, openTab, pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { confirmReceipt, getConfirmButton } from '../support/read';
import { createReceiptSeeder } from '../support/receiptSeeding';
import { saveScreenshots } from '../support/screenshots';
import { openAppWithNewAccount } from '../support/session';

const RECEIPTS = [
  { payee: 'あおば文具店', amountYen: 1280, ageInDays: 0 },
  { payee: '若葉交通', amountYen: 2340, ageInDays: 1 },
  { payee: 'ひので書房', amountYen: 4400, ageInDays: 3 },
  { payee: '中央駐車場', amountYen: 600, ageInDays: 4 },
  { payee: 'みどり印刷株式会社', amountYen: 38_500, ageInDays: 15 },
  { payee: 'こもれび事務用品', amountYen: 9790, ageInDays: 40 },
  { payee: '一般社団法人若葉地域政策研究センター', amountYen: 1_234_500, ageInDays: 400 },
];

/** Receipts that are older than a month are imported. Resolves to the ids, newest first. */
async function openFilledList(page: Page, t: Translate) {
  const seeder = createReceiptSeeder(page, await openAppWithNewAccount(page, t));
  const ids = [];
  for (const { payee, amountYen, ageInDays } of RECEIPTS) {
    const id = await seeder.addReceipt(payee, amountYen, ageInDays);
    if (ageInDays > 30) await seeder.importReceipt(id);
    ids.push(id);
  }
  await openTab(page, t, 'receipts');
  await expect(getReceiptRow(page, 'こもれび事務用品').locator('img')).toBeVisible();
  return ids;
}

async function reopenReceipt(page: Page, t: Translate, payee: string) {
  await getReceiptRow(page, payee).click();
  await pressButton(page, t('detail.editAndResend'));
  await getConfirmButton(page, t).waitFor();
}

test('receipts empty and offline', async ({ page, context, t }) => {
  await openAppWithNewAccount(page, t);
  await openTab(page, t, 'receipts');
  await expect(page.getByText(t('receipts.empty.message'))).toBeVisible();
  await saveScreenshots(page, 'receipts-empty');

  await context.setOffline(true);
  await expect(page.getByText(t('receipts.offline'))).toBeVisible();
  await saveScreenshots(page, 'receipts-offline');
});

test('receipts loading', async ({ page, t }) => {
  await openAppWithNewAccount(page, t);
  // SQLite runs in a worker, so dropping its messages leaves every query pending.
  await page.evaluate(() => void (Worker.prototype.postMessage = () => {}));
  await openTab(page, t, 'receipts');
  await expect(page.getByLabel(t('receipts.loading'))).toBeVisible();
  await saveScreenshots(page, 'receipts-loading');
});

test('receipts with filters', async ({ page, t }) => {
  await openFilledList(page, t);
  await saveScreenshots(page, 'receipts-list');

  await page.getByRole('radio', { name: t('receipts.filters.unsent') }).click();
  await expect(page.getByText(t('receipts.allSent.title'))).toBeVisible();
  await saveScreenshots(page, 'receipts-empty-filter');
  await pressButton(page, t('receipts.showAll'));

  await page.getByRole('searchbox').fill('さくら');
  await expect(page.getByText(t('receipts.noMatch.title'))).toBeVisible();
  await saveScreenshots(page, 'receipts-empty-search');
  await pressButton(page, t('receipts.clearSearch'));

  await page.getByRole('button', { name: t('receipts.period.all') }).click();
  await saveScreenshots(page, 'receipts-period-picker');

  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await saveScreenshots(page, 'receipts-fiscal-year');
});

test('receipts in every status', async ({ page, t }) => {
  const [sendingId, failingId] = await openFilledList(page, t);
  await page.route(`${API_URL}/receipts/${failingId}`, (route) => route.abort());
  await page.route(`${API_URL}/receipts/${sendingId}`, () => {});
  await reopenReceipt(page, t, '若葉交通');
  await confirmReceipt(page, t);
  await reopenReceipt(page, t, '中央駐車場');
  await pressButton(page, t('common.back'));
  // The receipt fails after backoffs of 2, 8 and 30 seconds.
  await page.getByRole('button', { name: t('receipts.resend') }).waitFor({ timeout: 60_000 });
  await saveScreenshots(page, 'receipts-failed');

  // Without the request timeout, one receipt keeps sending and the next stays queued behind it.
  await page.evaluate(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => {} });
  });
  for (const payee of ['あおば文具店', 'ひので書房']) {
    await reopenReceipt(page, t, payee);
    await confirmReceipt(page, t);
  }
  await expect(page.getByText(t('read.confirmed'))).toBeHidden();
  await saveScreenshots(page, 'receipts-badges');
});
