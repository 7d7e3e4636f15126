import type { Page } from '@playwright/test';

import type { Translate } from '@/infrastructure/localization/translator';

import type { SampleName } from '../../dev/samples/samples';
import { acceptCrop, getSample, captureSample } from '../support/camera';
import { openTab } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  confirmReceipt,
  getConfirmButton,
  getRow,
  selectRow,
  startEditing,
  startImageDrag,
  tapImage,
  typeField,
  waitForAutoRead,
} from '../support/read';
import { saveScreenshots } from '../support/screenshots';
import { openAppWithNewAccount } from '../support/session';

const READ_FIELDS_URL = `${API_URL}/read/fields`;

async function openRead(page: Page, t: Translate, scene: SampleName = 'stationery') {
  await captureSample(page, t, scene);
  await acceptCrop(page, t);
}

test.beforeEach(({ page, t }) => openAppWithNewAccount(page, t));

test('read while reading', async ({ page, t }) => {
  await page.route(READ_FIELDS_URL, () => {});
  await openRead(page, t);
  await expect(page.getByText(t('read.hints.reading'))).toBeVisible();
  await saveScreenshots(page, 'read-reading');
});

test('read filled, with a selected row and while drawing a box', async ({ page, t }) => {
  await openRead(page, t);
  await waitForAutoRead(page);
  await saveScreenshots(page, 'read-filled');

  await selectRow(page, 'amount');
  await saveScreenshots(page, 'read-row-selected');

  const { x, y } = (await getSample(page)).textCenters.amount;
  await saveScreenshots(page, 'read-drawing-box', async () => {
    // The previous device's box is released over other text, so a tap restores the amount.
    await page.mouse.up();
    await tapImage(page, t, { x, y });
    await waitForAutoRead(page);
    await expect(page.getByText(t('read.failed'))).toBeHidden();
    await startImageDrag(page, t, { x: 0.04, y: y - 0.04 }, { x: 0.98, y: y + 0.04 });
    await expect(getRow(page, 'amount')).toContainText('¥1,280');
  });
});

test('read with low confidence', async ({ page, t }) => {
  await captureSample(page, t);
  const { values, textCenters } = await getSample(page);
  const createReading = (field: keyof typeof textCenters, value: string, w: number) => ({
    rawText: value,
    parsedValue: value,
    confidence: field === 'payee' ? 0.54 : 0.98,
    region: { x: textCenters[field].x - w / 2, y: textCenters[field].y - 0.025, w, h: 0.05 },
  });
  const json = {
    amount: createReading('amount', String(values.amountYen), 0.22),
    date: createReading('date', values.receiptDate, 0.34),
    payee: createReading('payee', values.payee, 0.5),
    registrationNumber: null,
  };
  await page.route(READ_FIELDS_URL, (route) => route.fulfill({ json }));
  await acceptCrop(page, t);
  await expect(getRow(page, 'payee')).toContainText(t('read.row.lowConfidence'));
  await saveScreenshots(page, 'read-low-confidence');
});

test('read zoomed on a long receipt', async ({ page, t }) => {
  await openRead(page, t, 'long');
  await waitForAutoRead(page);
  await saveScreenshots(page, 'read-long');

  await selectRow(page, 'amount');
  await saveScreenshots(page, 'read-long-zoomed');
});

test('read with the keypad, the date picker, warnings and the menu', async ({ page, t }) => {
  await openRead(page, t);
  await waitForAutoRead(page);
  await startEditing(page, t, 'amount');
  await saveScreenshots(page, 'read-yen-keypad');

  await page.getByRole('button', { name: t('read.datePicker.open') }).click();
  await saveScreenshots(page, 'read-date-picker');
  await page.getByRole('button', { name: t('common.close') }).click();

  await typeField(page, t, 'date', '令和2年5月12日');
  await expect(page.getByText(t('read.dateWarnings.tooOld'))).toBeVisible();
  await saveScreenshots(page, 'read-date-warning');

  await typeField(page, t, 'date', '2025/2/30');
  await typeField(page, t, 'payee', '');
  await getConfirmButton(page, t).click();
  await expect(page.getByText(t('read.errors.payeeMissing'))).toBeVisible();
  await saveScreenshots(page, 'read-validation-errors');

  await page.getByRole('button', { name: t('read.menu.title') }).click();
  await saveScreenshots(page, 'read-menu');
});

test('read offline', async ({ page, context, t }) => {
  await captureSample(page, t);
  await context.setOffline(true);
  await acceptCrop(page, t);
  await expect(getRow(page, 'amount')).toContainText(t('read.offline'));
  await saveScreenshots(page, 'read-offline');
});

test('read failed', async ({ page, t }) => {
  await page.route(READ_FIELDS_URL, (route) => route.abort());
  await openRead(page, t);
  await saveScreenshots(page, 'read-failed', async () => {
    await expect(getRow(page, 'amount')).toContainText(t('read.row.empty'));
    await page.getByRole('button', { name: t('read.menu.title') }).click();
    await page.getByRole('button', { name: t('read.menu.readAgain') }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText(t('read.failed'))).toBeInViewport({ ratio: 1 });
  });
});

test('read with a possible duplicate, and payee suggestions', async ({ page, t }) => {
  await openRead(page, t);
  await waitForAutoRead(page);
  await confirmReceipt(page, t);
  await openTab(page, t, 'capture');
  await openRead(page, t);
  await expect(page.getByText(t('read.duplicate.message'))).toBeVisible();
  await saveScreenshots(page, 'read-duplicate');

  const input = await startEditing(page, t, 'payee');
  await input.fill('あお');
  await expect(page.getByRole('button', { name: 'あおば文具店', exact: true })).toBeVisible();
  await saveScreenshots(page, 'read-typing-payee');
});

test('read after a failed send', async ({ page, t }) => {
  await page.route(`${API_URL}/receipts/*/image`, (route) => route.abort());
  await openRead(page, t);
  await waitForAutoRead(page);
  await confirmReceipt(page, t);
  // The receipt fails after backoffs of 2, 8 and 30 seconds.
  await page.getByRole('button', { name: t('receipts.resend') }).waitFor({ timeout: 60_000 });
  await page
    .getByRole('button', { name: /あおば文具店/ })
    .first()
    .click();
  await expect(getConfirmButton(page, t)).toBeVisible();
  await saveScreenshots(page, 'read-send-failed');
});
