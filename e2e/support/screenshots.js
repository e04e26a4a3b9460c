import { join } from 'node:path';

import { REPOSITORY_DIRECTORY } from '@ojaiki/dev/scripts/servers.mjs';
import { expect } from '@playwright/test';

const SETTLE_TIME_MS = 400;
const VARIANTS = [
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
];

/** Writes screenshots/<name>.<scheme>-<width>.png for each variant, once nothing is loading unless `isLoading`. */
export async function captureScreen(page, name, { isLoading = false, variants = VARIANTS } = {}) {
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const { colorScheme, width, height } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: join(REPOSITORY_DIRECTORY, 'screenshots', `${name}.${colorScheme}-${width}.png`) });
  }
}
