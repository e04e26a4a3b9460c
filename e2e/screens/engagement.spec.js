import { expect, getVisibleText, goOffline, pressButton, test } from '../support/fixtures.js';
import { payInFakeStore } from '../support/membership.js';
import { captureScreen } from '../support/screenshots.js';
import { signInSeedUser, signUpUser } from '../support/users.js';

const LONG_NAME = 'Oluwafunmilayomideayotunde Chukwuemekalum Abdulrahman-Okafor';

async function overrideResponse(page, urlPattern, fields) {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

test('Home, inbox and Refer of a member', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('earner') });
  await expect(getVisibleText(page, 'Top tasks for you')).toBeVisible();
  await captureScreen(page, 'home');
  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'notifications');
  await pressButton(page, 'Notification settings');
  await captureScreen(page, 'notification-settings');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Refer a friend/);
  await captureScreen(page, 'refer');
});

test('Home, inbox and Refer of a new account', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser({ name: LONG_NAME }) });
  await overrideResponse(page, '**/api/v1/home', { balanceKobo: 2_500_000_000 });
  await page.reload();
  await expect(getVisibleText(page, /₦25,000,000/)).toBeVisible();
  await captureScreen(page, 'home-free-account');
  await pressButton(page, 'Notifications');
  await captureScreen(page, 'notifications-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Refer a friend/);
  await captureScreen(page, 'refer-empty');
  await pressButton(page, 'Back');
  await goOffline(page);
  await getVisibleText(page, /You’re offline/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-offline');
});

test('Home while loading and after a failure', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser() });
  let failRequests;
  const requestsFailed = new Promise((resolve) => (failRequests = resolve));
  await page.route('**/api/v1/home', (route) => requestsFailed.then(() => route.abort()));
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('query-cache'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.goto(process.env.APP_URL);
  await expect(page.getByRole('button', { name: 'Artisans' })).toBeVisible();
  await captureScreen(page, 'home-loading', { isLoading: true });
  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'home-error');
});

test('Membership', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/membership' });
  await expect(getVisibleText(page, 'Open to you right now')).toBeVisible();
  await captureScreen(page, 'membership');
  await payInFakeStore(page, 'Fail the payment');
  await captureScreen(page, 'membership-payment-failed');
  await payInFakeStore(page);
  await expect(getVisibleText(page, 'You’re a member')).toBeVisible();
  await captureScreen(page, 'membership-active');
});

test('Membership with no store', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser() });
  await overrideResponse(page, '**/api/v1/membership', { availableStores: [] });
  await pressButton(page, /^Become a member/);
  await captureScreen(page, 'membership-unavailable');
});

test('Public invite page', async ({ page }) => {
  const { referralCode } = await signInSeedUser('earner');
  await page.goto(`${process.env.API_URL}/invite/${referralCode}`);
  await captureScreen(page, 'public-invite');
});
