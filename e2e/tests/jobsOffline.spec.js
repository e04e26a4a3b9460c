import { expect, getVisibleText, goOffline, pressButton, test, waitForCachedText } from '../support/fixtures.js';
import { openJobsTab, postJob, signUpEmployer } from '../support/jobs.js';
import { signUpUser } from '../support/users.js';

const SLOW_NETWORK = { offline: false, latency: 400, downloadThroughput: 400_000 / 8, uploadThroughput: 400_000 / 8 };

/** Posts a job, and opens the app of a new user who has seen it in the list but has not opened it. */
async function openAppWithCachedJob(openApp, title) {
  await postJob(await signUpEmployer(), { title });
  const page = await openApp({ user: await signUpUser() });
  await openJobsTab(page);
  await waitForCachedText(page, title);
  return page;
}

async function expectOfflineJob(page, title) {
  // Home stays in the page below the Jobs tab, with a banner of its own.
  const currentScreenContent = page.locator(':not([aria-hidden="true"] *)');
  await expect(getVisibleText(page, /You’re offline\. Last updated/).and(currentScreenContent)).toBeVisible();
  await pressButton(page, new RegExp(title));
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(getVisibleText(page, 'Join a friendly team')).toBeVisible();
  await expect(getVisibleText(page, 'You need to be online to apply.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply', exact: true })).toBeDisabled();
}

test('acceptance 12: offline, Jobs shows cached results with a banner and Apply is disabled', async ({ openApp }) => {
  const page = await openAppWithCachedJob(openApp, 'Lighthouse Keeper');
  await page.getByRole('tab', { name: 'Home' }).click();

  await goOffline(page);
  await openJobsTab(page);

  await expectOfflineJob(page, 'Lighthouse Keeper');
});

test('acceptance 12: the cached results also show after a restart with no network', async ({ openApp }) => {
  const page = await openAppWithCachedJob(openApp, 'Canoe Builder');

  await goOffline(page);
  await page.reload();
  await openJobsTab(page);

  await expectOfflineJob(page, 'Canoe Builder');
});

test('at 400 kbps and 400 ms latency a list seen before shows its rows before any response', async ({ openApp }) => {
  const page = await openAppWithCachedJob(openApp, 'Drum Maker');
  const { API_URL, APP_URL } = process.env;
  // The app's own files come from the phone's storage, so they bypass the throttled network.
  await page.route(`${APP_URL}/{_expo,assets}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  // Requests wait until the rows are checked, so that the result does not depend on the speed of this machine.
  let releaseRequests;
  const requestsReleased = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(`${API_URL}/**`, (route) => requestsReleased.then(() => route.continue()));
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  await devtools.send('Network.emulateNetworkConditions', SLOW_NETWORK);

  await page.reload();
  await openJobsTab(page);

  await expect(page.getByRole('button', { name: /Drum Maker/ })).toBeVisible();
  await pressButton(page, /Drum Maker/);
  await expect(page.getByRole('heading', { name: 'Drum Maker' })).toBeVisible();
  releaseRequests();
  await expect(page.getByRole('heading', { name: 'Posted by' })).toBeVisible();
});
