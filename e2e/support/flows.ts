import { expect, type Page } from '@playwright/test';

import type { Translate } from '@/infrastructure/localization/translator';

import { acceptCrop, captureSample } from './camera';
import { getReceiptRow } from './controls';
import { devApi } from './devApi';
import { confirmReceipt, waitForAutoRead } from './read';
import { linkAccount } from './session';
import type { SampleName } from '../../dev/samples/samples';

export const SAMPLE_PAYEE = 'あおば文具店';

/** Empties the server, opens a fresh install and signs in as the member. */
export async function signInOnEmptyServer(page: Page) {
  await devApi.resetState();
  await page.goto('/');
  await linkAccount(page);
}

/** Goes from Capture to Read, with the rows filled from a sample receipt. */
export async function readSample(page: Page, t: Translate, sampleName?: SampleName) {
  await captureSample(page, t, sampleName);
  await acceptCrop(page, t);
  await waitForAutoRead(page);
}

/** Goes from Capture to Receipts, with the sample receipt sent. */
export async function sendSample(page: Page, t: Translate) {
  await readSample(page, t);
  await confirmReceipt(page, t);
  await expect(getReceiptRow(page, SAMPLE_PAYEE)).toContainText(t('receipts.status.sent'));
}
