import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Translate } from '@/infrastructure/localization/translator';

import { API_URL } from './environment';

const MEMBER_NAME = '山田 花子';
export const STAFF_NAME = '佐藤 一郎';

async function openSignInPopup(page: Page) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Link account' }).click();
  return popup;
}

/** Signs in on the expense service's page, from the Sign-in screen. */
export async function linkAccount(page: Page, displayName = MEMBER_NAME) {
  const popup = await openSignInPopup(page);
  await popup.getByRole('button', { name: displayName }).click({ noWaitAfter: true });
  await page.getByRole('tablist').waitFor();
}

/** Opens the app on a new, empty account, without the expense service's page. */
export async function openAppWithNewAccount(page: Page, t: Translate) {
  const externalUserId = randomUUID();
  const response = await page.request.post(`${API_URL}/dev/sessions`, { data: { externalUserId } });
  const { token, profile } = await response.json();
  await page.context().route(`${API_URL}/auth/authorize?*`, (route) => {
    const query = new URL(route.request().url()).searchParams;
    const location = `${query.get('redirectUri')}?code=unused&state=${query.get('state')}`;
    return route.fulfill({ status: 302, headers: { location } });
  });
  await page.route(
    `${API_URL}/auth/session`,
    (route) =>
      route.fulfill({ json: { token, profile: { ...profile, displayName: MEMBER_NAME } } }),
    { times: 1 },
  );
  await page.goto('/');
  await page.getByRole('button', { name: t('auth.linkAccount') }).click();
  await page.getByRole('tablist').waitFor();
  return { token: token as string, externalUserId };
}
