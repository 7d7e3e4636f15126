import { chromium } from '@playwright/test';

import { findChromiumPath } from './chromium';
import { PREVIEW_URL } from './environment';

const BUILD_TIMEOUT_MS = 600_000;

/** Opens the preview once, so that Metro's first build does not count against a test's timeout. */
export default async function buildPreview() {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  page.setDefaultTimeout(BUILD_TIMEOUT_MS);
  await page.goto(PREVIEW_URL);
  await page.getByRole('button').first().waitFor();
  await browser.close();
}
