import { expectWelcome } from '../support/accounts.js';
import { callApi } from '../support/api.js';
import { approveSubmission, createCampaign, signUpEarner, submitProof } from '../support/campaigns.js';
import { expect, getVisibleText, pressButton, test, waitForCachedText } from '../support/fixtures.js';
import { signUpUser } from '../support/users.js';

async function createPendingProof() {
  const [advertiser, earner] = await Promise.all([signUpUser(), signUpEarner()]);
  const submission = await submitProof(earner, await createCampaign(advertiser));
  return { earner, approveProof: () => approveSubmission(advertiser, submission) };
}

/** Restarts the app and waits for the server's Socket.IO CONNECT packet. */
async function restartAndConnect(page) {
  const connection = new Promise((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.startsWith('40') && resolve()),
    ),
  );
  await page.reload();
  await connection;
}

test('an approval changes the earner’s balance with no refresh', async ({ openApp }) => {
  const { earner, approveProof } = await createPendingProof();
  const page = await openApp({ user: earner });
  await restartAndConnect(page);
  await expect(getVisibleText(page, '₦50 awaiting review')).toBeVisible();

  await approveProof();

  await expect(getVisibleText(page, '₦50.00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('an approval changes the earner’s balance with the socket blocked', async ({ openApp }) => {
  const { earner, approveProof } = await createPendingProof();
  const page = await openApp({ user: earner });
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(getVisibleText(page, '₦50 awaiting review')).toBeVisible();

  await approveProof();

  await expect(getVisibleText(page, '₦50.00')).toBeVisible({ timeout: 45_000 });
});

test('an approval between Home’s response and the first connection changes the balance', async ({ openApp }) => {
  const { earner, approveProof } = await createPendingProof();
  const page = await openApp({ user: earner });
  let allowConnection;
  const connectionAllowed = new Promise((resolve) => (allowConnection = resolve));
  await page.routeWebSocket(/socket\.io/, (socket) => connectionAllowed.then(() => socket.connectToServer()));
  await Promise.all([page.waitForResponse('**/api/v1/home'), page.reload()]);
  await expect(getVisibleText(page, '₦50 awaiting review')).toBeVisible();

  await approveProof();
  allowConnection();

  await expect(getVisibleText(page, '₦50.00')).toBeVisible();
});

test('a session that is revoked elsewhere returns to Welcome at once', async ({ openApp }) => {
  const user = await signUpUser();
  const page = await openApp({ user });
  await restartAndConnect(page);

  await callApi(user, 'POST', '/auth/sign-out');

  await expectWelcome(page);
});

test('Home takes one API request', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser() });
  await waitForCachedText(page, 'topTasks');
  const paths = [];
  page.on('request', (request) => request.url().includes('/api/') && paths.push(new URL(request.url()).pathname));

  await restartAndConnect(page);
  await page.waitForLoadState('networkidle');

  await expect(getVisibleText(page, 'Top tasks for you')).toBeVisible();
  expect(paths).toEqual(['/api/v1/home']);
});

test('an inbox item opens its submission and clears the unread count', async ({ openApp }) => {
  const { earner, approveProof } = await createPendingProof();
  await approveProof();
  const page = await openApp({ user: earner });
  await pressButton(page, 'Notifications, 1 unread');

  await pressButton(page, /^Unread\./);

  await expect(getVisibleText(page, 'Approved', { exact: true }).first()).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a push arrives through the worker and the relay, and opens its target', async ({ openApp }) => {
  const { earner, approveProof } = await createPendingProof();
  const page = await openApp({ user: earner, path: '/settings/notifications' });
  const registration = page.waitForResponse('**/push/device');
  await pressButton(page, 'Turn on');
  await pressButton(page, 'Allow');
  await registration;

  await approveProof();
  await pressButton(page, 'Open');

  await expect(getVisibleText(page, 'Approved', { exact: true }).first()).toBeVisible();
});
