import { expect, getField, pressButton } from './fixtures.js';
import { PASSWORD } from './users.js';

/** Returns the ISO date of 1 January in the year in which someone born then turns `ageYears`. */
export function buildDateOfBirth(ageYears) {
  return `${new Date().getFullYear() - ageYears}-01-01`;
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

export function expectSignedIn(page) {
  return expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export function expectWelcome(page) {
  return expect(page.getByRole('heading', { name: /Earn, work and trade/ })).toBeVisible();
}
