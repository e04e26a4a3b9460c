import { test as baseTest, expect } from '@playwright/test';

const PHONE_VIEWPORT = { width: 390, height: 844 };

export { expect };

export const test = baseTest.extend({
  /**
   * Opens the app on a new phone, signed in as `user` if given, at the link `path`. `page.reload()` restarts the app.
   * An uncaught error in the app fails the test.
   */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async ({ user, path = '/' } = {}) => {
      const { APP_URL, API_URL, FAKES_URL } = process.env;
      const session = user && { name: 'session', value: JSON.stringify({ token: user.token, userId: user.id }) };
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage: session ? [session] : [] }] },
      });
      contexts.push(context);
      await context.addInitScript((urls) => (globalThis.SERVER_URLS = urls), { apiUrl: API_URL, fakesUrl: FAKES_URL });
      // Links to social platforms and WhatsApp must not leave this machine.
      await context.route(/^https:/, (route) => route.fulfill({ body: route.request().url() }));
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(APP_URL + path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Screens below the current one stay in the page, hidden, and `page.getByText` would match them too. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

/** Turns on airplane mode. The app's own files still load, as they do from a phone's storage. */
export async function goOffline(page) {
  await page.context().route(`${process.env.APP_URL}/**`, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.context().setOffline(true);
}

/** Waits until the persisted query cache, whose writes are throttled, contains `text`. */
export function waitForCachedText(page, text) {
  return page.waitForFunction(
    (expectedText) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.startsWith('query-cache') && value.includes(expectedText),
      ),
    text,
  );
}
