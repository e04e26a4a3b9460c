import { createHmac } from 'node:crypto';

import {
  chooseDateOfBirth,
  continueWithGoogle,
  expectSignedIn,
  expectWelcome,
  submitRegistration,
  submitSignIn,
  submitSignUp,
} from '../support/accounts.js';
import { callApi } from '../support/api.js';
import { expect, getField, getVisibleText, pressButton, test, waitForCachedText } from '../support/fixtures.js';
import { waitForEmailedCode } from '../support/mail.js';
import { generateEmail, PASSWORD, signUpUser } from '../support/users.js';
import { fundWallet } from '../support/wallet.js';

const AGE_ERROR = 'You must be 18 or older to use Ojaiki.';
const NEW_PASSWORD = 'a new password 4';

/** Signs the claims of `token` again with this run's key, to expire `lifetimeSeconds` from now. */
function resignToken(token, { lifetimeSeconds }) {
  const [header, payload] = token.split('.');
  const claims = {
    ...JSON.parse(Buffer.from(payload, 'base64url')),
    exp: Math.floor(Date.now() / 1000) + lifetimeSeconds,
  };
  const signingInput = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `${signingInput}.${createHmac('sha256', process.env.SECRET_KEY).update(signingInput).digest('base64url')}`;
}

async function signOutFromSettings(page) {
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await expectWelcome(page);
}

test('acceptance 01: a sign-up at 17 shows an age error and creates no account', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp();

  await pressButton(page, 'Create account');
  await submitSignUp(page, { email, ageYears: 17 });

  await expect(getVisibleText(page, AGE_ERROR)).toBeVisible();
  await expect(callApi(null, 'POST', '/auth/sign-in', { email, password: PASSWORD })).rejects.toThrow('status=403');
});

test('a sign-up at 18 leads to Home and survives a restart', async ({ openApp }) => {
  const page = await openApp();

  await pressButton(page, 'Create account');
  await submitSignUp(page, { email: generateEmail(), ageYears: 18 });
  await expectSignedIn(page);
  await page.reload();

  await expectSignedIn(page);
});

test('an expired token leads to Welcome', async ({ openApp }) => {
  const user = await signUpUser();
  // The server accepts the signature, so the expiry alone causes the refusal below.
  await callApi({ token: resignToken(user.token, { lifetimeSeconds: 3600 }) }, 'GET', '/me');

  const page = await openApp({ user: { ...user, token: resignToken(user.token, { lifetimeSeconds: -3600 }) } });

  await expectWelcome(page);
  await expect(getVisibleText(page, 'You were signed out.')).toBeVisible();
});

test('signing out everywhere returns the other phone to Welcome', async ({ openApp }) => {
  const user = await signUpUser();
  const otherPage = await openApp();
  await submitSignIn(otherPage, user);
  await expectSignedIn(otherPage);
  const page = await openApp({ user, path: '/settings/security' });

  await pressButton(page, /Signed in on 2 devices/);
  await pressButton(page, 'Yes, sign out everywhere');

  await expectWelcome(page);
  await expectWelcome(otherPage);
});

test('an emailed code resets a forgotten password', async ({ openApp }) => {
  const { email } = await signUpUser();
  const page = await openApp();

  await pressButton(page, 'Sign in');
  await pressButton(page, 'Forgot your password?');
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Email me a code');
  await getField(page, 'Code').fill(await waitForEmailedCode(email));
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');

  await expectSignedIn(page);
  expect((await callApi(null, 'POST', '/auth/sign-in', { email, password: NEW_PASSWORD })).account.email).toBe(email);
});

test('a Google sign-up is refused at 17 and accepted at 18', async ({ openApp }) => {
  const page = await openApp();
  await continueWithGoogle(page);

  await submitRegistration(page, { ageYears: 17 });
  await expect(getVisibleText(page, AGE_ERROR)).toBeVisible();
  await chooseDateOfBirth(page, 18);
  await pressButton(page, 'Create account');

  await expectSignedIn(page);
});

test('Google links to an existing account by its password, then signs in directly', async ({ openApp }) => {
  const user = await signUpUser();
  const page = await openApp();
  await continueWithGoogle(page, user);

  await getField(page, 'Ojaiki password').fill(PASSWORD);
  await pressButton(page, 'Connect Google');
  await expectSignedIn(page);

  const otherPage = await openApp();
  await continueWithGoogle(otherPage, user);
  await expectSignedIn(otherPage);
});

test('a confirmed email changes with the password and a code from each address', async ({ openApp }) => {
  const user = await signUpUser();
  const newEmail = generateEmail();
  const page = await openApp({ user, path: '/settings/security' });
  await pressButton(page, /^Confirm email/);
  await pressButton(page, 'Email me a code');
  await getField(page, 'Code').fill(await waitForEmailedCode(user.email));
  await pressButton(page, 'Confirm email');

  await pressButton(page, /^Change email/);
  await getField(page, 'New email').fill(newEmail);
  await getField(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Continue');
  await getField(page, 'Code from your current email').fill(await waitForEmailedCode(user.email, 'email change'));
  await getField(page, 'Code from your new email').fill(await waitForEmailedCode(newEmail));
  await pressButton(page, 'Save new email');

  await expect(page.getByRole('button', { name: /^Change email/ })).toContainText(newEmail);
});

test('Edit profile saves typed contact details and the phone’s location', async ({ openApp }) => {
  const user = await signUpUser();
  const page = await openApp({ user, path: '/account/profile' });

  await pressButton(page, 'Use my current location');
  await pressButton(page, 'Allow, in Ikeja');
  await getField(page, 'Phone').fill('0803-000-0001');
  await pressButton(page, 'Same as my phone');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Your profile is saved.')).toBeVisible();
  expect(await callApi(user, 'GET', '/me')).toMatchObject({
    whatsappNumber: '+2348030000001',
    state: 'Lagos',
    city: 'Ikeja',
  });
});

test('a second account on the phone sees nothing of the first', async ({ openApp }) => {
  const firstUser = await signUpUser({ name: 'Folake First' });
  const secondUser = await signUpUser({ name: 'Sani Second' });
  await fundWallet(firstUser, 765_400);
  const page = await openApp({ user: firstUser });
  await waitForCachedText(page, '765400');
  await pressButton(page, 'Account');
  await pressButton(page, 'Settings');

  await signOutFromSettings(page);
  await submitSignIn(page, secondUser);
  await waitForCachedText(page, 'Sani Second');

  await expect(page.locator('body')).not.toContainText(/Folake|7,654/);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Folake|765400/);
  await expect(callApi(firstUser, 'GET', '/me')).rejects.toThrow('status=401');
});
