import { expect, type Page } from '@playwright/test';

import type { Translate } from '@/infrastructure/localization/translator';

export function openTab(page: Page, t: Translate, tab: 'receipts' | 'capture' | 'settings') {
  return page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getReceiptRow(page: Page, payee: string) {
  return page.getByRole('button', { name: `${payee}, ` });
}

export function waitForToast(page: Page, message: string) {
  return expect(page.getByText(message)).toBeInViewport({ ratio: 1 });
}
