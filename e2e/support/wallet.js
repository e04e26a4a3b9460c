import { randomInt } from 'node:crypto';

import { callApi } from './api.js';
import { expect, getField, pressButton } from './fixtures.js';

export const PIN = '2580';

async function postForm(url, fields) {
  const response = await fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
  if (response.status >= 400) throw new Error(`POST ${url} returned status=${response.status}`);
}

/** Funds the wallet through the API and the fake checkout page, and returns the receipt. */
export async function fundWallet(user, amountKobo, { outcome = 'success' } = {}) {
  const { id, checkoutUrl } = await callApi(user, 'POST', '/fundings', { amountKobo });
  await postForm(checkoutUrl, { outcome });
  return callApi(user, 'POST', `/wallet/transactions/${id}/verify`);
}

/** Switches the fake Paystack's outcome for one `subject`: an email address or an account number. */
function setPaystackOutcome({ operation, subject, outcome }) {
  return postForm(`${process.env.FAKES_URL}/paystack/control/outcomes`, { operation, subject, outcome });
}

/** Changes a charge or a transfer at the fake Paystack, which then sends its webhook. */
export function setPaystackStatus(reference, status) {
  return postForm(`${process.env.FAKES_URL}/paystack/control/statuses`, { reference, status });
}

/** Registers an account that no other test uses, and returns its number. */
export async function createBankAccount({ accountName, transferOutcome = 'success' }) {
  const accountNumber = `${randomInt(1e8, 1e9)}7`;
  const holder = { account_number: accountNumber, account_name: accountName };
  await postForm(`${process.env.FAKES_URL}/paystack/control/accounts`, holder);
  await setPaystackOutcome({ operation: 'transfer', subject: accountNumber, outcome: transferOutcome });
  return accountNumber;
}

export async function listPayouts(accountNumber) {
  const response = await fetch(`${process.env.FAKES_URL}/paystack/control/transfers?account_number=${accountNumber}`);
  return response.json();
}

/** Home has the same buttons as Wallet, and is on screen until the link opens. */
export async function waitForWallet(page) {
  await expect(page.getByRole('heading', { name: 'Wallet', exact: true })).toBeVisible();
  return page;
}

export async function openWallet(openApp, user) {
  return waitForWallet(await openApp({ user, path: '/wallet' }));
}

/** Fills the Withdraw screen for a new GTBank account. */
export async function fillWithdrawalForm(page, { amount, accountNumber }) {
  await getField(page, 'Amount').fill(amount);
  await pressButton(page, 'Bank');
  await page.getByRole('searchbox').fill('gtb');
  await pressButton(page, 'GTBank');
  await getField(page, 'Account number').fill(accountNumber);
}

export async function enterPin(page, pin = PIN) {
  for (const digit of pin) await pressButton(page, digit);
}

/** Presses the button that opens the hosted checkout, and returns the checkout's page. */
export async function openCheckout(page, buttonName) {
  const [checkoutPage] = await Promise.all([page.waitForEvent('popup'), pressButton(page, buttonName)]);
  return checkoutPage;
}
