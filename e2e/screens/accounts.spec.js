import {
  continueWithGoogle,
  expectSignedIn,
  submitRegistration,
  submitSignIn,
  submitSignUp,
} from '../support/accounts.js';
import { expect, getField, getVisibleText, goOffline, pressButton, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import { generateEmail, PASSWORD, signInSeedUser, signUpUser } from '../support/users.js';

const LONG_NAME = 'Oluwadamilola Chukwuemekachukwu Abdulrahman Ogunbanjo-Okonji';

async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

test('Welcome and sign-up', async ({ openApp }) => {
  const page = await openApp();
  await captureWithText(page, 'Earn, work and trade', 'welcome');
  await pressButton(page, 'Create account');
  await captureWithText(page, 'Create your account', 'sign-up');
  await submitSignUp(page, { email: generateEmail(), ageYears: 17 });
  await captureWithText(page, 'You must be 18 or older to use', 'sign-up-under-age');
  await pressButton(page, 'Terms of use');
  await captureWithText(page, 'Last updated', 'terms');
});

test('Welcome offline', async ({ openApp }) => {
  const page = await openApp();
  await goOffline(page);
  await captureWithText(page, 'You’re offline', 'welcome-offline');
});

test('Welcome after a session has ended', async ({ openApp }) => {
  const page = await openApp({ user: { ...(await signUpUser()), token: 'revoked' } });
  await captureWithText(page, 'You were signed out.', 'welcome-signed-out');
});

test('sign-in and recovery', async ({ openApp }) => {
  const page = await openApp();
  await submitSignIn(page, { email: 'chidi@example.com' });
  await captureWithText(page, 'don’t match', 'sign-in-error');
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'Email me a code');
  await captureWithText(page, 'Check your email', 'reset-password');
});

test('Google', async ({ openApp }) => {
  const page = await openApp();
  await continueWithGoogle(page);
  await captureWithText(page, 'Almost there', 'google-sign-up');
  await pressButton(page, 'Back');
  await continueWithGoogle(page, await signUpUser());
  await captureWithText(page, 'Is this your account?', 'google-link');
});

test('Account and Settings', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('earner'), path: '/account' });
  await captureWithText(page, 'My campaigns', 'account');
  await pressButton(page, /^Edit profile/);
  await captureScreen(page, 'edit-profile');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
  await pressButton(page, 'Close');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Help');
  await pressButton(page, 'How do I avoid scams?');
  await captureScreen(page, 'help');
});

test('Account of a suspended user with a long name', async ({ openApp }) => {
  const { token, ...account } = await signUpUser({ name: LONG_NAME });
  const page = await openApp();
  await page.route('**/api/v1/home', (route) => route.abort());
  await page.route('**/api/v1/me', (route) =>
    route.fulfill({ json: { ...account, status: 'suspended', suspensionReason: 'You sent edited screenshots.' } }),
  );
  await page.evaluate((session) => localStorage.setItem('session', JSON.stringify(session)), {
    token,
    userId: account.id,
  });
  await page.goto(`${process.env.APP_URL}/account`);
  await captureWithText(page, 'You sent edited screenshots.', 'account-suspended');
});

test('Security of a Google account', async ({ openApp }) => {
  const page = await openApp();
  await continueWithGoogle(page);
  await submitRegistration(page);
  await expectSignedIn(page);
  await page.goto(`${process.env.APP_URL}/settings/security`);
  await captureWithText(page, 'Connected', 'security-google');
  await pressButton(page, /^Change email/);
  await captureWithText(page, 'Create a password first', 'change-email-no-password');
  await pressButton(page, 'Create a password');
  await captureWithText(page, 'You sign in with Google.', 'create-password');
});

test('Security', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/settings/security' });
  await captureWithText(page, 'Signing in', 'security');
  await pressButton(page, /^Change password/);
  await captureScreen(page, 'change-password');
  await pressButton(page, 'Back');
  await pressButton(page, /^Confirm email/);
  await captureScreen(page, 'confirm-email');
  await pressButton(page, 'Use another email');
  await captureScreen(page, 'change-email');
  await getField(page, 'New email').fill(generateEmail());
  await getField(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Continue');
  await captureWithText(page, 'Check your email', 'change-email-codes');
});
