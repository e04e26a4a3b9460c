import { callApi } from '../support/api.js';
import { expect, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { purchaseMembership } from '../support/membership.js';
import { captureScreen } from '../support/screenshots.js';
import { listArtisan } from '../support/serviceProfiles.js';
import { signInSeedUser, signUpUser } from '../support/users.js';

for (const [path, name, screenName] of [
  ['artisans', 'Emeka Woodworks', 'artisan'],
  ['hire', 'Tolu Adeyemi', 'professional'],
]) {
  test(`The ${path} directory and a profile`, async ({ openApp }) => {
    const page = await openApp({ user: await signInSeedUser('earner'), path: `/${path}` });
    await expect(getVisibleText(page, name)).toBeVisible();
    await captureScreen(page, path);
    await getVisibleText(page, name).click();
    await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();
    await captureScreen(page, screenName);
    await pressButton(page, /Joined/);
    await captureScreen(page, `member-${screenName}`);
  });
}

test('A badge’s explanation', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('earner'), path: '/artisans' });
  await getVisibleText(page, 'Emeka Woodworks').click();
  await pressButton(page, 'Verified listing');
  await captureScreen(page, 'verified-badge');
});

test('An artisan with extreme values', async ({ openApp }) => {
  const owner = await signUpUser();
  const profile = await listArtisan(owner, {
    title: 'Oluwadamilola Chukwuemeka and Sons Plumbing Services Limited',
    skills: ['Borehole and overhead tank fitting', 'Pumps'],
    experienceYears: 0,
    rateText: 'From ₦25,000,000 a project',
    state: 'Rivers',
    city: 'Port Harcourt',
  });
  const page = await openApp({ user: await signUpUser(), path: '/artisans' });
  await expect(getVisibleText(page, profile.title)).toBeVisible();
  await captureScreen(page, 'artisans-extreme');
  await getVisibleText(page, profile.title).click();
  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();
  await captureScreen(page, 'artisan-extreme');
  await callApi(owner, 'PUT', '/service-profiles/mine/artisan/pause', { isPaused: true });
  const ownerPage = await openApp({ user: owner, path: `/profiles/${profile.id}` });
  await expect(getVisibleText(ownerPage, 'Paused.')).toBeVisible();
  await captureScreen(ownerPage, 'artisan-paused');
});

test('A new listing', async ({ openApp }) => {
  const user = await signUpUser();
  await purchaseMembership(user);
  const page = await openApp({ user, path: '/my-listings' });
  await expect(page.getByRole('button', { name: 'List my business' })).toBeVisible();
  await captureScreen(page, 'my-listings-empty');
  await pressButton(page, 'List my business');
  await pressButton(page, 'Publish listing');
  await captureScreen(page, 'new-listing-errors');
});

test('My listings', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('advertiser'), path: '/my-listings' });
  await expect(page.getByRole('button', { name: 'Edit listing' })).toBeVisible();
  await captureScreen(page, 'my-listings');
  await pressButton(page, 'Edit listing');
  await captureScreen(page, 'edit-listing');
});
