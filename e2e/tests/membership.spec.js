import { expectSignedIn, submitSignUp } from '../support/accounts.js';
import { callApi } from '../support/api.js';
import { expect, getField, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { payInFakeStore } from '../support/membership.js';
import { generateEmail, signUpUser } from '../support/users.js';

test('a free account buys membership on the way to posting a job', async ({ openApp }) => {
  const user = await signUpUser();
  const page = await openApp({ user });
  await pressButton(page, 'Post');
  await pressButton(page, /Post a job or gig/);

  await payInFakeStore(page);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: /^Post a job/ })).toBeVisible();
  expect((await callApi(user, 'GET', '/me')).isMember).toBe(true);
});

test('a failed payment is explained and grants nothing', async ({ openApp }) => {
  const user = await signUpUser();
  const page = await openApp({ user, path: '/membership' });

  await payInFakeStore(page, 'Fail the payment');

  await expect(getVisibleText(page, /couldn’t complete the payment/)).toBeVisible();
  expect((await callApi(user, 'GET', '/me')).isMember).toBe(false);
});

test('a purchase that never reached the server is verified at the next launch', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/membership' });
  await page.route('**/membership/purchases', (route) => route.abort());
  await payInFakeStore(page);
  await expect(getVisibleText(page, /you won’t pay twice/)).toBeVisible();
  await page.unroute('**/membership/purchases');

  await page.reload();

  await expect(getVisibleText(page, 'Member', { exact: true })).toBeVisible();
});

test('an invite pays ₦500 once', async ({ openApp }) => {
  const referrer = await signUpUser();
  const inviteePage = await openApp({ path: `/invite/${referrer.referralCode}` });
  await expect(getField(inviteePage, /^Referral code/)).toHaveValue(referrer.referralCode);
  await submitSignUp(inviteePage, { name: 'Bola Invitee', email: generateEmail() });
  await expectSignedIn(inviteePage);
  await pressButton(inviteePage, /^Become a member/);
  // The server commits the first verification, but the app sees a failure and sends the receipt again.
  await inviteePage.route('**/membership/purchases', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await payInFakeStore(inviteePage);
  await expect(getVisibleText(inviteePage, /you won’t pay twice/)).toBeVisible();

  await pressButton(inviteePage, 'Confirm my purchase');

  await expect(getVisibleText(inviteePage, 'You’re a member')).toBeVisible();
  const referrerPage = await openApp({ user: referrer, path: '/refer' });
  await expect(getVisibleText(referrerPage, 'Bola Invitee')).toBeVisible();
  await expect(referrerPage.getByLabel('Earned: ₦500')).toBeVisible();
  expect((await callApi(referrer, 'GET', '/wallet')).balanceKobo).toBe(50_000);
});
