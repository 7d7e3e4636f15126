// The twelve acceptance checks, against the real API, PostgreSQL and OCR.
import {
  acceptCrop,
  dragCorner,
  getHandlePositions,
  getSample,
  captureSample,
} from '../support/camera';
import { getReceiptRow, openTab, pressButton, waitForToast } from '../support/controls';
import { devApi } from '../support/devApi';
import { expect, test } from '../support/fixtures';
import { readSample, SAMPLE_PAYEE, sendSample, signInOnEmptyServer } from '../support/flows';
import { getLuminance } from '../support/pixels';
import {
  confirmReceipt,
  getRow,
  selectRow,
  tapImage,
  typeField,
  waitForAutoRead,
} from '../support/read';

const MAX_HANDLE_ERROR = 0.02;
const TOTAL_BACKOFF_MS = 40_000;
const ERROR_COLOR = 'rgb(196, 38, 29)';

test.beforeEach(({ page }) => signInOnEmptyServer(page));

test('1. Fresh install', async ({ page, t }) => {
  await expect(page.getByRole('button', { name: 'Shutter' })).toBeEnabled();

  await openTab(page, t, 'receipts');

  await expect(page.getByText('No receipts yet. Tap Capture to start.')).toBeVisible();
});

test('2. Camera permission', async ({ page, t }) => {
  await page.goto('/?permission=undetermined&permissionAnswer=blocked');
  await pressButton(page, 'Continue');
  await expect(page.getByText(t('capture.permissionDenied.message'))).toBeVisible();

  await pressButton(page, 'Open settings');
  await pressButton(page, 'Allow camera');

  await expect(page.getByRole('button', { name: 'Shutter' })).toBeEnabled();
});

test('3. Cropping', async ({ page, t }) => {
  const { corners } = await getSample(page);
  await captureSample(page, t);
  const handles = await getHandlePositions(page, t);
  const errors = handles.map(({ x, y }, index) =>
    Math.hypot(x - corners[index].x, y - corners[index].y),
  );
  expect(Math.max(...errors)).toBeLessThan(MAX_HANDLE_ERROR);

  await dragCorner(page, t, 'topRight', { x: 50, y: -60 });
  await acceptCrop(page, t);
  await waitForAutoRead(page);

  // The moved corner now includes the dark mat, and the opposite corner is still paper.
  const image = page.getByRole('img', { name: 'Receipt image' });
  expect(await getLuminance(image, { x: 0.92, y: 0.06 })).toBeLessThan(100);
  expect(await getLuminance(image, { x: 0.06, y: 0.95 })).toBeGreaterThan(180);
});

test('4. Amount reading', async ({ page, t }) => {
  const { textCenters } = await getSample(page);
  await readSample(page, t);
  await typeField(page, t, 'amount', '');
  await expect(getRow(page, 'amount')).not.toContainText('1,280');

  await selectRow(page, 'amount');
  await tapImage(page, t, textCenters.amount);

  await expect(getRow(page, 'amount')).toContainText('¥1,280');
});

test('5. Era dates', async ({ page, t }) => {
  await readSample(page, t);

  await typeField(page, t, 'date', '令和6年5月12日');
  await confirmReceipt(page, t);

  await expect.poll(devApi.listSentReceipts).toMatchObject([{ receiptDate: '2024-05-12' }]);
});

test('6. Validation', async ({ page, t }) => {
  await readSample(page, t);
  await typeField(page, t, 'payee', '');

  await pressButton(page, 'Confirm and send');

  await expect(getRow(page, 'payee')).toContainText('Enter the payee');
  await expect(getRow(page, 'payee')).toHaveCSS('border-color', ERROR_COLOR);
  await pressButton(page, 'Back');
  await openTab(page, t, 'receipts');
  await expect(getReceiptRow(page, 'No payee')).toContainText('Draft');
  expect(await devApi.listSentReceipts()).toEqual([]);
});

test('7. Offline queue', async ({ page, context, t }) => {
  await readSample(page, t);
  await context.setOffline(true);
  await confirmReceipt(page, t);
  await expect(getReceiptRow(page, SAMPLE_PAYEE)).toContainText('Queued');

  await context.setOffline(false);

  await expect(getReceiptRow(page, SAMPLE_PAYEE)).toContainText('Sent', { timeout: 30_000 });
  expect(await devApi.listSentReceipts()).toHaveLength(1);
});

test('8. Failed upload', async ({ page, t }) => {
  const row = getReceiptRow(page, SAMPLE_PAYEE);
  await devApi.setRejectUploads(true);
  await readSample(page, t);
  await confirmReceipt(page, t);
  await expect(row).toContainText('Failed', { timeout: 2 * TOTAL_BACKOFF_MS });
  await expect(page.getByText('The server did not accept the image.')).toBeVisible();

  await devApi.setRejectUploads(false);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(row).toContainText('Sent');
});

test('9. Import lock', async ({ page, t }) => {
  await sendSample(page, t);
  await getReceiptRow(page, SAMPLE_PAYEE).click();
  await expect(page.getByRole('button', { name: 'Edit and resend' })).toBeVisible();

  await devApi.importReceipts();

  await expect(page.getByText('Edit on the expense service')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit and resend' })).toBeHidden();
});

test('10. Delete sent receipt', async ({ page, t }) => {
  await sendSample(page, t);
  await getReceiptRow(page, SAMPLE_PAYEE).click();

  await pressButton(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No receipts yet. Tap Capture to start.')).toBeVisible();
  expect(await devApi.listSentReceipts()).toEqual([]);
});

test('11. Sign-out guard', async ({ page, t }) => {
  await readSample(page, t);
  await pressButton(page, 'Back');
  await openTab(page, t, 'settings');

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('alertdialog')).toContainText('You have 1 unsent receipt');
});

test('12. Feedback', async ({ page, t }) => {
  await openTab(page, t, 'settings');
  await pressButton(page, 'Feedback');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(page, 'Send');

  await waitForToast(page, 'Thank you for your feedback');
  expect(await devApi.listFeedback()).toMatchObject([{ rating: 4 }]);
});
