import { chromium } from '@playwright/test';

import { findChromiumPath } from './chromium';
import { PREVIEW_URL } from './environment';

const BUILD_TIMEOUT_MS = 600_000;

/** Opens the preview once, so that Metro's first build does not count against a test's timeout. */
export default async function buildPreview() {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  page.setDefaultTimeout(BUILD_TIMEOUT_MS);
  const pageError = new Promise((_resolve, reject) => page.on('pageerror', reject));
  const firstScreen = page.goto(PREVIEW_URL).then(() => page.getByRole('button').first().waitFor());
  await Promise.race([firstScreen, pageError]);
  await browser.close();
}
