import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import { openAppWithNewAccount } from '../support/session';

test('sign-in idle and linking', async ({ page, t }) => {
  await page.goto('/');
  await expect(page.getByText(t('auth.headline'))).toBeVisible();
  await saveScreenshots(page, 'sign-in-idle');

  await page.getByRole('button', { name: t('auth.linkAccount') }).click();
  await expect(page.getByText(t('auth.linking'))).toBeVisible();
  await saveScreenshots(page, 'sign-in-linking');
});

test('sign-in failed', async ({ page, context, t }) => {
  await page.goto('/');
  await expect(page.getByText(t('auth.headline'))).toBeVisible();
  await page.locator('img').evaluate((logo: HTMLImageElement) => logo.decode());
  await context.setOffline(true);
  await saveScreenshots(page, 'sign-in-failed', async () => {
    await page.getByRole('button', { name: t('auth.linkAccount') }).click();
    await expect(page.getByText(t('auth.failed'))).toBeInViewport({ ratio: 1 });
  });
});

test('sign-in after the session expired', async ({ page, t }) => {
  const { token } = await openAppWithNewAccount(page, t);
  await page.request.delete(`${API_URL}/auth/session`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await page.reload();
  await expect(page.getByText(t('auth.sessionExpired'))).toBeVisible();
  await saveScreenshots(page, 'sign-in-expired');
});
