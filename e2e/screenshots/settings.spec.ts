import { getReceiptRow, openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getConfirmButton } from '../support/read';
import { createReceiptSeeder } from '../support/receiptSeeding';
import { saveScreenshots } from '../support/screenshots';
import { openAppWithNewAccount } from '../support/session';

test('settings, preferences and licences', async ({ page, t }) => {
  await openAppWithNewAccount(page, t);
  await openTab(page, t, 'settings');
  await saveScreenshots(page, 'settings-account');

  for (const preference of ['language', 'appearance'] as const) {
    await page.getByRole('button', { name: t(`settings.${preference}.title`) }).click();
    await saveScreenshots(page, `settings-${preference}`);
    await pressButton(page, t('common.close'));
  }

  await pressButton(page, t('settings.licenses.link'));
  await saveScreenshots(page, 'settings-licenses');

  await page.getByRole('button', { name: 'MIT' }).first().click();
  await saveScreenshots(page, 'settings-license-text');
});

test('settings sign-out guard', async ({ page, t }) => {
  const seeder = createReceiptSeeder(page, await openAppWithNewAccount(page, t));
  await seeder.addReceipt('あおば文具店', 1280, 0);
  await openTab(page, t, 'receipts');
  await getReceiptRow(page, 'あおば文具店').click();
  await pressButton(page, t('detail.editAndResend'));
  await getConfirmButton(page, t).waitFor();
  await pressButton(page, t('common.back'));

  await openTab(page, t, 'settings');
  await pressButton(page, t('settings.signOut.action'));
  await expect(page.getByText(t('settings.signOut.withUnsent.message'))).toBeVisible();
  await saveScreenshots(page, 'settings-sign-out-guard');
});
