import type { Page } from '@playwright/test';

import type { Translate } from '@/infrastructure/localization/translator';

import { getReceiptRow, openTab, pressButton, waitForToast } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { confirmReceipt, typeField } from '../support/read';
import { createReceiptSeeder } from '../support/receiptSeeding';
import { saveScreenshots } from '../support/screenshots';
import { openAppWithNewAccount } from '../support/session';

const PAYEE = 'あおば文具店';

async function openSentReceipt(page: Page, t: Translate) {
  const seeder = createReceiptSeeder(page, await openAppWithNewAccount(page, t));
  const id = await seeder.addReceipt(PAYEE, 1280, 0);
  await openTab(page, t, 'receipts');
  await getReceiptRow(page, PAYEE).click();
  return { seeder, id };
}

function waitForImage(page: Page, t: Translate) {
  return page.getByRole('button', { name: t('detail.image.zoom') }).waitFor();
}

/** Goes offline, confirms a new amount and returns to Detail. */
async function queueEdit(page: Page, t: Translate) {
  await waitForImage(page, t);
  await page.context().setOffline(true);
  await pressButton(page, t('detail.editAndResend'));
  await typeField(page, t, 'amount', '1500');
  await confirmReceipt(page, t);
  await getReceiptRow(page, PAYEE).click();
  await expect(page.getByText(t('read.confirmedOffline'), { exact: true })).toBeHidden();
}

test('detail of a sent receipt', async ({ page, context, t }) => {
  await openSentReceipt(page, t);
  await waitForImage(page, t);
  await saveScreenshots(page, 'detail-sent');

  await saveScreenshots(page, 'detail-zoom', async () => {
    await page.keyboard.press('Escape');
    const fullScreenButton = page.getByRole('button', { name: t('detail.image.zoom') });
    await expect(page.getByRole('dialog')).toBeHidden();
    await fullScreenButton.or(page.getByRole('button', { name: t('common.image.zoomIn') })).click();
  });
  await pressButton(page, t('common.close'));

  await pressButton(page, t('common.delete'));
  await saveScreenshots(page, 'detail-delete-sent-warning');
  await pressButton(page, t('common.cancel'));

  await context.setOffline(true);
  await saveScreenshots(page, 'detail-delete-failed', async () => {
    await pressButton(page, t('common.delete'));
    await page
      .getByRole('alertdialog')
      .getByRole('button', { name: t('common.delete') })
      .click();
    await waitForToast(page, t('errors.codes.offline'));
  });
});

test('detail of an imported receipt', async ({ page, t }) => {
  const { seeder, id } = await openSentReceipt(page, t);
  await waitForImage(page, t);
  await seeder.importReceipt(id);
  await expect(page.getByText(t('detail.locked.title'))).toBeVisible();
  await saveScreenshots(page, 'detail-imported');

  await pressButton(page, t('detail.delete.importedAction'));
  await saveScreenshots(page, 'detail-delete-imported-warning');
});

test('detail queued and sending', async ({ page, context, t }) => {
  const { id } = await openSentReceipt(page, t);
  await queueEdit(page, t);
  await saveScreenshots(page, 'detail-queued');

  await page.route(`${API_URL}/receipts/${id}`, () => {});
  await context.setOffline(false);
  await saveScreenshots(page, 'detail-sending', () =>
    page.getByText(t('detail.sending')).waitFor(),
  );
});

test('detail without its image', async ({ page, t }) => {
  await page.route(`${API_URL}/receipts/*/image`, (route) => route.abort());
  await openSentReceipt(page, t);
  await expect(page.getByText(t('detail.image.unavailable'))).toBeVisible();
  await saveScreenshots(page, 'detail-image-unavailable');

  await page.route(`${API_URL}/receipts/*/image`, () => {});
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('detail.image.downloading'))).toBeVisible();
  await saveScreenshots(page, 'detail-image-downloading');
});

const CONFLICTS = [
  { name: 'changed', remoteAction: 'editReceipt' },
  { name: 'deleted', remoteAction: 'deleteReceipt' },
  { name: 'unapplied', remoteAction: 'importReceipt' },
] as const;

for (const { name, remoteAction } of CONFLICTS) {
  test(`detail with a local edit after a remote ${remoteAction}`, async ({ page, context, t }) => {
    const { seeder, id } = await openSentReceipt(page, t);
    await queueEdit(page, t);
    await seeder[remoteAction](id, { amountYen: 1800 });
    await context.setOffline(false);
    await expect(
      page.getByRole('heading', { name: t(`receipts.conflict.${name}Title`) }),
    ).toBeVisible();
    await saveScreenshots(page, `detail-conflict-${name}`);
  });
}
