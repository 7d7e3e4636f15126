// Flows that cross the app, the API and the expense service.
import { acceptCrop, getSample, captureSample } from '../support/camera';
import { getReceiptRow, openTab, pressButton } from '../support/controls';
import { devApi } from '../support/devApi';
import { EXPENSE_SERVICE_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { readSample, SAMPLE_PAYEE, sendSample, signInOnEmptyServer } from '../support/flows';
import { confirmReceipt, getRow, typeField, waitForAutoRead } from '../support/read';
import { linkAccount, STAFF_NAME } from '../support/session';

test.beforeEach(({ page }) => signInOnEmptyServer(page));

for (const sampleName of ['stationery', 'long', 'landscape', 'taxi'] as const) {
  test(`three taps send the right values of the ${sampleName} sample`, async ({ page, t }) => {
    const { values } = await getSample(page, sampleName);

    await captureSample(page, t, sampleName);
    await acceptCrop(page, t);
    await waitForAutoRead(page);
    await confirmReceipt(page, t);

    await expect.poll(devApi.listSentReceipts).toMatchObject([values]);
  });
}

test('Receipts lists two receipts that were sent one after the other', async ({ page, t }) => {
  const { values } = await getSample(page, 'taxi');
  await sendSample(page, t);
  await openTab(page, t, 'capture');

  await readSample(page, t, 'taxi');
  await confirmReceipt(page, t);

  await expect(getReceiptRow(page, values.payee)).toContainText('Sent');
  await expect(getReceiptRow(page, SAMPLE_PAYEE)).toContainText('Sent');
});

test('"read from camera" imports the image and the values', async ({ page, context, t }) => {
  await sendSample(page, t);
  const servicePage = await context.newPage();
  await servicePage.goto(EXPENSE_SERVICE_URL);

  await pressButton(servicePage, 'カメラから読み取り');
  await servicePage.getByRole('link', { name: SAMPLE_PAYEE }).click();

  await expect(servicePage.getByLabel('金額（円）')).toHaveValue('1280');
  await expect(servicePage.getByRole('img', { name: '領収書の画像' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('an edited draft survives a restart and an expired session', async ({ page, t }) => {
  await readSample(page, t);
  await typeField(page, t, 'payee', 'ひので書房');
  await pressButton(page, 'Back');
  await openTab(page, t, 'receipts');
  await getReceiptRow(page, 'ひので書房').waitFor();

  await devApi.expireSessions();
  await page.reload();
  await linkAccount(page);

  await openTab(page, t, 'receipts');
  await getReceiptRow(page, 'ひので書房').click();
  await expect(getRow(page, 'amount')).toContainText('¥1,280');
});

test('a second account on the device sees no receipt of the first', async ({ page, t }) => {
  await sendSample(page, t);
  await openTab(page, t, 'settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await linkAccount(page, STAFF_NAME);

  await openTab(page, t, 'receipts');
  await expect(page.getByText('No receipts yet. Tap Capture to start.')).toBeVisible();
});

test('a second device of the account gets the sent receipt', async ({ page, browser, t }) => {
  await sendSample(page, t);
  const tabletPage = await browser.newPage();
  await tabletPage.goto('/');

  await linkAccount(tabletPage);

  await openTab(tabletPage, t, 'receipts');
  await expect(getReceiptRow(tabletPage, SAMPLE_PAYEE)).toContainText('¥1,280');
  await tabletPage.close();
});

test('a second photo of a sent receipt gets the duplicate warning', async ({ page, t }) => {
  await sendSample(page, t);
  await openTab(page, t, 'capture');

  await readSample(page, t);

  await expect(page.getByText('Another receipt has the same date and amount')).toBeInViewport();
});

test('a support request reaches the support inbox', async ({ page, t }) => {
  await openTab(page, t, 'settings');
  await pressButton(page, 'Support');

  await page.getByRole('textbox', { name: 'Subject' }).fill('送信できない');
  await page.getByRole('textbox', { name: 'Message' }).fill('昨日から送信に失敗します。');
  await pressButton(page, 'Send');

  await expect
    .poll(devApi.listMail)
    .toMatchObject([{ body: expect.stringContaining('昨日から送信に失敗します。') }]);
});
