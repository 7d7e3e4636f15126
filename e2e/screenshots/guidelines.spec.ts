import { openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import { openAppWithNewAccount } from '../support/session';

test('guidelines', async ({ page, t }) => {
  await openAppWithNewAccount(page, t);
  await openTab(page, t, 'settings');
  await page.getByRole('button', { name: t('guidelines.title') }).click();
  await expect(page.getByText(t('guidelines.glare.tip'))).toBeVisible();
  await saveScreenshots(page, 'guidelines-top');
  await saveScreenshots(page, 'guidelines-bottom', () =>
    page.getByText(t('guidelines.distance.tip')).scrollIntoViewIfNeeded(),
  );
});
