import { expect, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import { signInSeedUser } from '../support/users.js';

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

test('My listings', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('advertiser'), path: '/my-listings' });
  await expect(page.getByRole('button', { name: 'Edit listing' })).toBeVisible();
  await captureScreen(page, 'my-listings');
  await pressButton(page, 'Edit listing');
  await captureScreen(page, 'edit-listing');
});
