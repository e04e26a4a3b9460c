import { callApi } from '../support/api.js';
import { expect, getField, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { waitForEmailedCode } from '../support/mail.js';
import { signUpUser } from '../support/users.js';
import {
  createBankAccount,
  enterPin,
  fillWithdrawalForm,
  fundWallet,
  listPayouts,
  openCheckout,
  openWallet,
  PIN,
  setPaystackStatus,
  waitForWallet,
} from '../support/wallet.js';

const ACCOUNT_NAME = 'EXAMPLE ADA CHIOMA';

async function openNewWallet(openApp, { balanceKobo } = {}) {
  const user = await signUpUser();
  if (balanceKobo) await fundWallet(user, balanceKobo);
  return { user, page: await openWallet(openApp, user) };
}

async function confirmFirstWithdrawal(page, accountNumber) {
  await pressButton(page, 'Withdraw');
  await fillWithdrawalForm(page, { amount: '5k', accountNumber });
  await expect(getVisibleText(page, ACCOUNT_NAME)).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Withdraw ₦5,000');
  await enterPin(page);
  await enterPin(page);
}

function getTransactionRow(page, text) {
  return page.getByRole('button', { name: text });
}

test('acceptance 02: funding ₦1,000 shows the balance and a fund transaction', async ({ openApp }) => {
  const { page } = await openNewWallet(openApp);
  await expect(getVisibleText(page, '₦0.00')).toBeVisible();

  await pressButton(page, 'Fund');
  await getField(page, 'Amount').fill('1,000');
  const checkoutPage = await openCheckout(page, 'Continue to Paystack');
  await pressButton(checkoutPage, 'Pay ₦1,000');
  await checkoutPage.waitForURL(/checkout\/return/, { waitUntil: 'commit' });
  await checkoutPage.close();
  await pressButton(page, 'Done');

  await expect(getVisibleText(page, '₦1,000.00')).toBeVisible();
  await expect(getTransactionRow(page, /Wallet funded.*\+₦1,000/)).toBeVisible();
});

test('acceptance 06: a withdrawal of a ₦900 balance is refused with the minimum amount', async ({ openApp }) => {
  const { user, page } = await openNewWallet(openApp, { balanceKobo: 90_000 });

  await pressButton(page, 'Withdraw');
  await getField(page, 'Amount').fill('900');
  await pressButton(page, 'Continue');

  await expect(getVisibleText(page, 'The minimum withdrawal is ₦1,000.')).toBeVisible();
  expect(await callApi(user, 'GET', '/wallet')).toEqual({ balanceKobo: 90_000, heldKobo: 0 });
});

test('acceptance 07: a failed ₦5,000 withdrawal restores the balance and lists a reversal', async ({ openApp }) => {
  const { page } = await openNewWallet(openApp, { balanceKobo: 800_000 });
  const accountNumber = await createBankAccount({ accountName: ACCOUNT_NAME, transferOutcome: 'failure' });

  await confirmFirstWithdrawal(page, accountNumber);
  await expect(getVisibleText(page, 'The bank could not complete this transfer.')).toBeVisible();
  await pressButton(page, 'Done');

  await expect(getVisibleText(page, '₦8,000.00')).toBeVisible();
  await expect(getTransactionRow(page, /Withdrawal reversed.*\+₦5,000/)).toBeVisible();
});

test('a pending withdrawal turns into a sent one while its receipt is open', async ({ openApp }) => {
  const { page } = await openNewWallet(openApp, { balanceKobo: 800_000 });
  const accountNumber = await createBankAccount({ accountName: ACCOUNT_NAME, transferOutcome: 'slow' });
  await confirmFirstWithdrawal(page, accountNumber);
  await expect(page.getByRole('heading', { name: 'On its way to your bank' })).toBeVisible();
  await expect.poll(() => listPayouts(accountNumber)).toHaveLength(1);

  const [payout] = await listPayouts(accountNumber);
  await setPaystackStatus(payout.reference, 'success');

  await expect(page.getByRole('heading', { name: 'Withdrawal sent' })).toBeVisible();
});

test('a withdrawal whose response is lost pays once, and shows its status after a restart', async ({ openApp }) => {
  const { user, page } = await openNewWallet(openApp, { balanceKobo: 2_000_000 });
  const accountNumber = await createBankAccount({ accountName: ACCOUNT_NAME });
  await page.route('**/api/v1/withdrawals', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.route('**/api/v1/idempotency-keys/*', (route) => route.abort());
  await confirmFirstWithdrawal(page, accountNumber);
  await expect(getVisibleText(page, 'We’re checking whether that went through…')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.unrouteAll();
  await page.goto(`${process.env.APP_URL}/wallet`);
  await waitForWallet(page);
  await pressButton(page, 'Withdraw');

  await expect(page.getByRole('heading', { name: 'Withdrawal sent' })).toBeVisible();
  expect(await listPayouts(accountNumber)).toMatchObject([{ amount: 500_000, status: 'success' }]);
  expect(await callApi(user, 'GET', '/wallet')).toEqual({ balanceKobo: 1_500_000, heldKobo: 0 });
});

test('an unpaid checkout is resumed from the wallet', async ({ openApp }) => {
  const user = await signUpUser();
  await callApi(user, 'POST', '/fundings', { amountKobo: 250_000 });
  const page = await openWallet(openApp, user);

  await pressButton(page, 'Resume');
  const checkoutPage = await openCheckout(page, 'Continue payment');
  await pressButton(checkoutPage, 'Pay ₦2,500');

  await expect(page.getByRole('heading', { name: 'Wallet funded' })).toBeVisible();
});

test('a forgotten PIN is reset with an emailed code, and then confirms a withdrawal', async ({ openApp }) => {
  const user = await signUpUser();
  await fundWallet(user, 800_000);
  const accountNumber = await createBankAccount({ accountName: ACCOUNT_NAME });
  await callApi(user, 'POST', '/withdrawals', { amountKobo: 100_000, bankCode: '058', accountNumber, pin: '1111' });
  const page = await openWallet(openApp, user);
  await pressButton(page, 'Withdraw');
  await pressButton(page, '₦5,000');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Withdraw ₦5,000');
  await enterPin(page, PIN);
  await expect(getVisibleText(page, 'That PIN is wrong.')).toBeVisible();

  await pressButton(page, 'Forgot your PIN?');
  await pressButton(page, 'Email me a code');
  await getField(page, 'Code').fill(await waitForEmailedCode(user.email));
  await pressButton(page, 'Choose a new PIN');
  await enterPin(page, PIN);
  await enterPin(page, PIN);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Withdraw ₦5,000');
  await enterPin(page, PIN);

  await expect(page.getByRole('heading', { name: 'Withdrawal sent' })).toBeVisible();
});

test('a withdrawal that the server refuses returns to the form with its reason', async ({ openApp }) => {
  const { user, page } = await openNewWallet(openApp, { balanceKobo: 800_000 });
  const accountNumber = await createBankAccount({ accountName: ACCOUNT_NAME });
  await page.route('**/api/v1/withdrawals', async (route) => {
    await callApi(user, 'POST', '/withdrawals', { amountKobo: 700_000, bankCode: '058', accountNumber, pin: PIN });
    await route.continue();
  });

  await confirmFirstWithdrawal(page, accountNumber);

  await expect(getVisibleText(page, 'Your balance has changed and no longer covers this amount.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an account that is not found is reported in view on a small phone', async ({ openApp }) => {
  const { page } = await openNewWallet(openApp, { balanceKobo: 800_000 });
  await page.setViewportSize({ width: 320, height: 520 });
  await pressButton(page, 'Withdraw');

  await fillWithdrawalForm(page, { amount: '5k', accountNumber: '0000000999' });

  await expect(getVisibleText(page, /We couldn’t find this account/)).toBeInViewport({ ratio: 1 });
});
