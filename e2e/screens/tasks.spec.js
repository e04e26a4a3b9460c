import { randomUUID } from 'node:crypto';

import { createCampaign, signUpEarner } from '../support/campaigns.js';
import { expect, getVisibleText, goOffline, pressButton, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import { addPhotos } from '../support/uploads.js';
import { signInSeedUser, signUpUser } from '../support/users.js';

const LONG_NAME = 'Oluwatobiloba Chukwuemeka Abdulrahman Example-Sample Ventures'.slice(0, 60);

test('task list, task and proof form', async ({ openApp }) => {
  const page = await openApp({ user: await signUpEarner() });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await captureScreen(page, 'tasks');
  await pressButton(page, 'Instagram');
  await pressButton(page, /@tolu.styles/);
  await expect(getVisibleText(page, 'Posted by')).toBeVisible();
  await captureScreen(page, 'task-first');
  await pressButton(page, 'Open');
  await expect(getVisibleText(page, 'Your slot is saved')).toBeVisible();
  await pressButton(page, 'Submit proof');
  await addPhotos(page, 'Screenshot');
  await captureScreen(page, 'submit-proof');
  await pressButton(page, 'Send proof');
  await expect(getVisibleText(page, 'Waiting for the advertiser')).toBeVisible();
  await pressButton(page, 'Allow');
  await captureScreen(page, 'submission-pending');
});

test('reserved task', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('earner') });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await pressButton(page, 'Instagram');
  await pressButton(page, /@kanofabrics/);
  await pressButton(page, 'Open');
  await expect(getVisibleText(page, 'Your slot is saved')).toBeVisible();
  await captureScreen(page, 'task-reserved');
  await pressButton(page, 'Back');
  await captureScreen(page, 'tasks-reserved');
  await goOffline(page);
  await pressButton(page, /@abashoemakers/);
  await captureScreen(page, 'task-offline');
});

test('task with long text and a scam warning, seen by a non-member', async ({ openApp }) => {
  const campaign = await createCampaign(await signUpUser({ name: LONG_NAME }), {
    platform: 'facebook',
    action: 'review',
    targetUrl: 'facebook.com/story.php?story_fbid=pfbid0AbCdEfGhIjKlMnOpQrStUvWxYz0123456789&id=100012345678901',
    targetName: LONG_NAME,
    instructions: 'Pay a registration fee of ₦500 before you start.',
    rewardKobo: 2000,
  });
  const page = await openApp({ user: await signInSeedUser('newcomer'), path: `/tasks/${campaign.id}` });
  await expect(getVisibleText(page, 'Posted by')).toBeVisible();
  await captureScreen(page, 'task-scam');
});

test('my tasks and submissions', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('earner'), path: '/my-tasks' });
  await expect(getVisibleText(page, 'Aisha’s Henna')).toBeVisible();
  await captureScreen(page, 'my-tasks');
  await pressButton(page, /Jos Farm Diaries/);
  await expect(getVisibleText(page, 'Waiting for our team')).toBeVisible();
  await captureScreen(page, 'submission-disputed');
  await pressButton(page, 'Back');
  await pressButton(page, /Aisha’s Henna/);
  await expect(getVisibleText(page, 'Your turn')).toBeVisible();
  await captureScreen(page, 'submission-rejected');
  await pressButton(page, 'Dispute');
  await captureScreen(page, 'submission-dispute-sheet');
});

test('my tasks with none', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('newcomer'), path: '/my-tasks' });
  await expect(getVisibleText(page, 'No tasks yet')).toBeVisible();
  await captureScreen(page, 'my-tasks-empty');
});

test('task list that fails to load, or has no matches', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser() });
  await page.route('**/api/v1/tasks?*', (route) => route.abort());
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(getVisibleText(page, 'That didn’t load')).toBeVisible();
  await captureScreen(page, 'tasks-error');

  await page.route('**/api/v1/tasks?*', (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await pressButton(page, 'Any action');
  await captureScreen(page, 'tasks-action-sheet');
  await page.getByRole('radio', { name: 'Review' }).click();
  await captureScreen(page, 'tasks-no-matches');
});

test('task that no longer exists', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: `/tasks/${randomUUID()}` });
  await expect(getVisibleText(page, 'No longer available')).toBeVisible();
  await captureScreen(page, 'task-unavailable');
});
