import { test as appTest, expect, pressButton } from './fixtures.js';
import { waitForEmailedCode } from './mail.js';
import { LOGINS } from './users.js';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export async function submitStaffPassword(page, email) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(LOGINS.staff.password);
  await pressButton(page, 'Continue');
  await expect(page.getByLabel('Code')).toBeVisible();
}

export const test = appTest.extend({
  /** The console, signed in. Code requests are rate-limited, so each worker signs in once, as its own moderator. */
  consolePage: [
    async ({ browser }, provide, { parallelIndex }) => {
      const email = `moderator${parallelIndex + 1}@example.com`;
      const page = await browser.newPage({ baseURL: process.env.CONSOLE_URL, viewport: DESKTOP_VIEWPORT });
      await page.goto('/');
      await submitStaffPassword(page, email);
      // A restarted worker can read its predecessor's code before the new one arrives.
      await expect(async () => {
        await page.getByLabel('Code').fill(await waitForEmailedCode(email));
        await pressButton(page, 'Sign in');
        await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible({ timeout: 5000 });
      }).toPass();
      await provide(page);
      await page.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

/** Opens the queue named `queueLabel` from the sidebar, then its row titled `title`. */
export async function openCase(page, queueLabel, title) {
  await page.goto('/');
  await page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name: queueLabel }).click();
  await page.getByRole('table').getByRole('link', { name: title }).first().click();
}

export async function confirmAction(page, label, reason) {
  await pressButton(page, label);
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Reason').fill(reason);
  await dialog.getByRole('button', { name: label, exact: true }).click();
  await expect(dialog).toHaveCount(0);
}
