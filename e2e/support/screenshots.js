import { join } from 'node:path';

import { REPOSITORY_DIRECTORY } from '@ojaiki/dev/scripts/servers.mjs';
import { expect } from '@playwright/test';

const SETTLE_TIME_MS = 400;
const MIN_TARGET_SIZE = 44;
const PHONE_VARIANTS = [
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'light', width: 360, height: 720, fontScale: 1.3 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
];

/** Runs in the page. Returns a style sheet that imitates a phone's font size setting, which a browser ignores. */
function buildFontScaleStyles(fontScale) {
  const rules = [...document.querySelectorAll('[dir="auto"], input, textarea')].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${fontScale}) !important;
      line-height: calc(${lineHeight} * ${fontScale}) !important;
    }`;
  });
  return `${rules.join('')} `;
}

/** Runs in the page. Describes each visible control that has no name, or is smaller than `minSize`. */
function findInaccessibleControls(minSize) {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'];
  return [...document.querySelectorAll(roles.map((role) => `#root [role="${role}"]`).join())]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .map((control) => {
      // A picker's row is a larger target around its labelled text.
      const target = control.parentElement.closest('[tabindex="0"]:not([role])') ?? control;
      return { name: control.ariaLabel || control.textContent, width: target.offsetWidth, height: target.offsetHeight };
    })
    .filter(({ name, width, height }) => !name || Math.min(width, height) < minSize);
}

/**
 * Writes screenshots/<name>.<scheme>-<width>.png for each variant, once nothing is loading unless `isLoading`. The
 * 360-wide variant has 130% text. On a phone, an unnamed or small control fails the test.
 */
export async function captureScreen(page, name, { isLoading = false, variants = PHONE_VARIANTS } = {}) {
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const { colorScheme, width, height, fontScale } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    const styleTag =
      fontScale && (await page.addStyleTag({ content: await page.evaluate(buildFontScaleStyles, fontScale) }));
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: join(REPOSITORY_DIRECTORY, 'screenshots', `${name}.${colorScheme}-${width}.png`) });
    await styleTag?.evaluate((element) => element.remove());
  }
  if (variants === PHONE_VARIANTS) {
    expect.soft(await page.evaluate(findInaccessibleControls, MIN_TARGET_SIZE), name).toEqual([]);
  }
}
