import { type Page, test } from '@playwright/test';

const DEVICES = {
  phone: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { size: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  small: { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

const LAYOUT_DELAY_MS = 350;

async function emulateDevice(page: Page, deviceName: keyof typeof DEVICES) {
  const { size, insets } = DEVICES[deviceName];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/**
 * Writes the current state to screenshots/LANGUAGE-DEVICE-SCHEME/`stateName`.png for every
 * device and scheme, and leaves the page as a light phone. `prepareState` runs once per device,
 * for a state that times out or that a resize ends.
 */
export async function saveScreenshots(
  page: Page,
  stateName: string,
  prepareState?: () => Promise<unknown>,
) {
  const language = test.info().project.use.locale;
  for (const deviceName of ['tablet', 'small', 'phone'] as const) {
    await emulateDevice(page, deviceName);
    await prepareState?.();
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })),
      );
      await page.screenshot({
        path: `screenshots/${language}-${deviceName}-${colorScheme}/${stateName}.png`,
      });
    }
  }
}
