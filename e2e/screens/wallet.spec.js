import { callApi } from '../support/api.js';
import { expect, getField, getVisibleText, goOffline, pressButton, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import { signInSeedUser, signUpUser } from '../support/users.js';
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
} from '../support/wallet.js';

const LONG_NAME = 'OLUWADAMILOLA CHUKWUEMEKA ABDULRAHMAN OGHENEKARO-WILLIAMS JR';

test('wallet with history', async ({ openApp }) => {
  const page = await openWallet(openApp, await signInSeedUser('earner'));
  await expect(getVisibleText(page, 'Task approved').first()).toBeVisible();
  await captureScreen(page, 'wallet');

  await pressButton(page, 'Withdraw');
  await pressButton(page, '₦5,000');
  await captureScreen(page, 'withdraw-saved-accounts');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Withdraw ₦5,000');
  await enterPin(page, '25');
  await captureScreen(page, 'withdraw-pin');
  await pressButton(page, 'Forgot your PIN?');
  await captureScreen(page, 'reset-pin');
  await pressButton(page, 'Email me a code');
  await expect(getField(page, 'Code')).toBeVisible();
  await captureScreen(page, 'reset-pin-code');
});

test('empty wallet and funding', async ({ openApp }) => {
  const user = await signUpUser();
  const page = await openWallet(openApp, user);
  await captureScreen(page, 'wallet-empty');

  await pressButton(page, 'Fund');
  await pressButton(page, '₦5,000');
  await captureScreen(page, 'fund');
  const checkoutPage = await openCheckout(page, 'Continue to Paystack');
  await checkoutPage.waitForLoadState();
  await captureScreen(checkoutPage, 'fake-checkout', { variants: [{ colorScheme: 'light', width: 390, height: 844 }] });
  await checkoutPage.close();
  await expect(getVisibleText(page, 'Waiting for your payment')).toBeVisible();
  await captureScreen(page, 'receipt-unpaid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Hide balance');
  await captureScreen(page, 'wallet-unpaid-checkout');

  await pressButton(page, 'Withdraw');
  await getField(page, 'Amount').fill('900');
  await pressButton(page, 'Continue');
  await goOffline(page);
  await captureScreen(page, 'withdraw-errors-offline');
});

test('first withdrawal, with a large balance and a long name', async ({ openApp }) => {
  const user = await signUpUser();
  for (const amountKobo of [1e9, 1e9, 5.05e8]) await fundWallet(user, amountKobo);
  const accountNumber = await createBankAccount({ accountName: LONG_NAME, transferOutcome: 'slow' });
  const page = await openWallet(openApp, user);

  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Bank');
  await captureScreen(page, 'withdraw-banks');
  await pressButton(page, 'Close');
  await fillWithdrawalForm(page, { amount: '50k', accountNumber });
  await expect(getVisibleText(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'withdraw-new-account');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'withdraw-summary');
  await pressButton(page, 'Withdraw ₦50,000');
  await enterPin(page);
  await enterPin(page);
  await expect.poll(() => listPayouts(accountNumber)).toHaveLength(1);
  const [{ reference }] = await listPayouts(accountNumber);
  await setPaystackStatus(reference, 'pending');
  await captureScreen(page, 'receipt-pending');
  await pressButton(page, 'Done');
  await captureScreen(page, 'wallet-large-balance');

  await pressButton(page, /^Withdrawal GTBank/);
  await setPaystackStatus(reference, 'success');
  await expect(page.getByRole('heading', { name: 'Withdrawal sent' })).toBeVisible();
  await captureScreen(page, 'receipt-sent');
  await setPaystackStatus(reference, 'reversed');
  await expect(page.getByRole('heading', { name: 'Withdrawal failed' })).toBeVisible();
  await captureScreen(page, 'receipt-failed');
});

test('wallet that is loading, fails to load, and is offline', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('earner') });
  await page.route('**/api/v1/wallet/transactions*', () => {});
  await pressButton(page, /^₦[\d,]+\.\d\d/);
  await captureScreen(page, 'wallet-loading', { isLoading: true });

  await page.route('**/api/v1/{wallet,wallet/transactions*,withdrawal-options}', (route) => route.abort());
  await page.goto(`${process.env.APP_URL}/wallet`);
  await expect(getVisibleText(page, 'That didn’t load')).toBeVisible();
  await captureScreen(page, 'wallet-error');
  await pressButton(page, 'Withdraw');
  await expect(page.getByRole('heading', { name: 'Withdraw', exact: true })).toBeVisible();
  await captureScreen(page, 'withdraw-error');

  await page.unrouteAll();
  await page.goto(`${process.env.APP_URL}/wallet`);
  await expect(getVisibleText(page, 'Referral bonus').first()).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'wallet-offline');
});

test('control page of the fakes', async ({ page }) => {
  await page.goto(process.env.FAKES_URL);
  await captureScreen(page, 'fake-controls', { variants: [{ colorScheme: 'light', width: 1280, height: 800 }] });
});

test('withdrawals paused after a chargeback', async ({ openApp }) => {
  const user = await signUpUser();
  const { reference } = await fundWallet(user, 500_000);
  const accountNumber = await createBankAccount({ accountName: 'ADA EXAMPLE' });
  await callApi(user, 'POST', '/withdrawals', { amountKobo: 300_000, bankCode: '058', accountNumber, pin: PIN });
  await setPaystackStatus(reference, 'reversed');
  const page = await openWallet(openApp, user);
  await expect(getVisibleText(page, 'Adjustment')).toBeVisible();

  await pressButton(page, 'Withdraw');
  await captureScreen(page, 'withdraw-paused');
});
