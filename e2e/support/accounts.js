import { expect, getField, pressButton } from './fixtures.js';
import { PASSWORD } from './users.js';

/** Returns the 1 January on which someone who is `ageYears` old today in Lagos was born, as an ISO date. */
function buildDateOfBirth(ageYears) {
  const currentYear = Number(new Date().toLocaleDateString('en', { timeZone: 'Africa/Lagos', year: 'numeric' }));
  return `${currentYear - ageYears}-01-01`;
}

export async function chooseDateOfBirth(page, ageYears) {
  await pressButton(page, /^Date of birth/);
  await getField(page, 'Date picker').fill(buildDateOfBirth(ageYears));
  await pressButton(page, 'Done');
}

/** Completes the fields that both sign-up forms end with, and submits. */
export async function submitRegistration(page, { ageYears = 30 } = {}) {
  await chooseDateOfBirth(page, ageYears);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
}

/** Completes and submits the open sign-up form. */
export async function submitSignUp(page, { name = 'Ada Example', email, ageYears }) {
  await getField(page, 'Full name').fill(name);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await submitRegistration(page, { ageYears });
}

/** Starts at Welcome. */
export async function submitSignIn(page, { email, password = PASSWORD }) {
  await pressButton(page, 'Sign in');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

/** Chooses the Google account of `user` in the fake chooser, or without `user` one that is new to Ojaiki. */
export async function continueWithGoogle(page, user) {
  if (user) {
    const postData = { name: user.name, email: user.email };
    await page.route('**/google/id-tokens', (route) => route.continue({ postData }));
  }
  await pressButton(page, 'Continue with Google');
  await pressButton(page, user ? /has an account/ : /new to Ojaiki/);
}

export function expectSignedIn(page) {
  return expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export function expectWelcome(page) {
  return expect(page.getByRole('heading', { name: /Earn, work and trade/ })).toBeVisible();
}
