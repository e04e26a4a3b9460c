import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildErrorResponse, buildPage, NETWORK_ERROR, pressButtons, renderScreen } from '../../../test';
import { buildReceipt } from '../../../test/walletFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const CHECKOUT_URL = 'https://checkout.example.com/abc';
const RECEIPT_ROUTE = 'GET /wallet/transactions/transaction-1';
const VERIFY_ROUTE = 'POST /wallet/transactions/transaction-1/verify';
const UNPAID_FUNDING = buildReceipt({ status: 'pending', checkoutUrl: CHECKOUT_URL });
const WALLET_API = {
  'GET /wallet': { balanceKobo: 1_245_050, heldKobo: 500_000 },
  'GET /submissions/totals': { awaitingReviewKobo: 35_000 },
  'GET /wallet/transactions': buildPage([]),
  'POST /wallet/verify': '',
};

const findButton = (name) => screen.findByRole('button', { name });

function renderWalletScreen(name, { api, ...options } = {}) {
  const services = { checkout: { open: jest.fn(async () => {}) } };
  return renderScreen(name, { api: { ...WALLET_API, ...api }, services, ...options });
}

function renderReceipt(receipt, api) {
  return renderWalletScreen('Receipt', {
    params: { transactionId: receipt.id },
    api: { [RECEIPT_ROUTE]: receipt, ...api },
  });
}

describe('Wallet', () => {
  test('shows the available, held and awaiting-review amounts', async () => {
    renderWalletScreen('Wallet');

    expect(await screen.findByText('₦12,450.50')).toBeOnTheScreen();
    expect(screen.getByText('₦5,000 on its way to your bank')).toBeOnTheScreen();
    expect(await screen.findByText('₦350 awaiting review')).toBeOnTheScreen();
  });

  test('names the bank of a pending withdrawal, whichever filter is chosen', async () => {
    const withdrawal = buildReceipt({
      type: 'withdrawal',
      status: 'pending',
      amountKobo: -500_000,
      description: 'GTBank ···· 0017',
    });
    const listTransactions = ({ params }) => buildPage(params.filter ? [] : [withdrawal]);
    const { user } = renderWalletScreen('Wallet', { api: { 'GET /wallet/transactions': listTransactions } });

    await pressButtons(user, 'Earnings');

    await screen.findByText('No matches');
    expect(screen.getByText('₦5,000 on its way to GTBank')).toBeOnTheScreen();
  });

  test('offers a retry when the balance fails to load', async () => {
    renderWalletScreen('Wallet', { api: { 'GET /wallet': NETWORK_ERROR } });

    expect(await findButton('Retry')).toBeOnTheScreen();
  });

  test('hides every amount on the card', async () => {
    const { user } = renderWalletScreen('Wallet');
    await screen.findByText('₦12,450.50');

    await pressButtons(user, 'Hide balance');

    expect(screen.queryByText(/₦\d/)).toBeNull();
  });

  test('shows a payment that verification credits on opening', async () => {
    let balanceKobo = 0;
    let completeVerification;
    renderWalletScreen('Wallet', {
      api: {
        'GET /wallet': () => ({ balanceKobo, heldKobo: 0 }),
        'POST /wallet/verify': () => new Promise((resolve) => (completeVerification = resolve)),
      },
    });
    await screen.findByText('₦0.00');

    balanceKobo = 100_000;
    completeVerification();

    expect(await screen.findByText('₦1,000.00')).toBeOnTheScreen();
  });

  test('groups the history by day', async () => {
    const earlierFunding = buildReceipt({ id: 'transaction-2', createdAt: '2025-12-24T12:00:00Z' });
    renderWalletScreen('Wallet', { api: { 'GET /wallet/transactions': buildPage([buildReceipt(), earlierFunding]) } });

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '24 Dec 2025' })).toBeOnTheScreen();
  });

  test('lists the transactions of the chosen filter', async () => {
    const earning = buildReceipt({ type: 'task_earning', amountKobo: 12_000 });
    const listTransactions = ({ params }) => buildPage(params.filter === 'earnings' ? [earning] : []);
    const { user } = renderWalletScreen('Wallet', { api: { 'GET /wallet/transactions': listTransactions } });
    await screen.findByText('No transactions yet');

    await pressButtons(user, 'Earnings');

    expect(await screen.findByText('+₦120')).toBeOnTheScreen();
  });

  test('does not show a failed funding as a credit', async () => {
    const transactions = buildPage([buildReceipt({ status: 'failed' })]);
    renderWalletScreen('Wallet', { api: { 'GET /wallet/transactions': transactions } });

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
    expect(screen.queryByText('+₦1,000')).toBeNull();
  });

  test('resumes an unpaid checkout', async () => {
    const { user, services } = renderWalletScreen('Wallet', {
      api: { 'GET /wallet/transactions': buildPage([UNPAID_FUNDING]), [RECEIPT_ROUTE]: UNPAID_FUNDING },
    });

    await pressButtons(user, 'Resume', 'Continue payment');

    await waitFor(() => expect(services.checkout.open).toHaveBeenCalledWith(CHECKOUT_URL));
  });
});

describe('Fund', () => {
  const PAID_API = { 'POST /fundings': UNPAID_FUNDING, [VERIFY_ROUTE]: buildReceipt() };

  test('refuses an amount below the minimum', async () => {
    const { user } = renderWalletScreen('Fund');

    await user.type(screen.getByLabelText('Amount'), '99.99');
    await pressButtons(user, 'Continue to Paystack');

    expect(await screen.findByText('The minimum is ₦100.')).toBeOnTheScreen();
  });

  test('opens the checkout once, and shows the verified result when it closes', async () => {
    const { user, services, getRequests } = renderWalletScreen('Fund', { api: PAID_API });

    await user.type(screen.getByLabelText('Amount'), '1k');
    await pressButtons(user, 'Continue to Paystack');

    expect(await screen.findByRole('heading', { name: 'Wallet funded' })).toBeOnTheScreen();
    expect(getRequests('POST /fundings')[0].body).toEqual({ amountKobo: 100_000 });
    expect(services.checkout.open.mock.calls).toEqual([[CHECKOUT_URL]]);
  });

  test('raises a requested amount to the minimum', async () => {
    renderWalletScreen('Fund', { params: { amountKobo: 5_000 } });

    await screen.findByText('New balance');
    expect(screen.getByDisplayValue('100')).toBeOnTheScreen();
  });

  test('returns to the caller once a requested amount is paid', async () => {
    const { user, getCurrentRoute } = renderWalletScreen('Fund', { params: { amountKobo: 100_000 }, api: PAID_API });

    await pressButtons(user, 'Continue to Paystack');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  });

  test('says that nothing was charged during an outage', async () => {
    const api = { 'POST /fundings': buildErrorResponse(503, 'provider_unavailable') };
    const { user } = renderWalletScreen('Fund', { params: { amountKobo: 100_000 }, api });

    await pressButtons(user, 'Continue to Paystack');

    expect(await screen.findByText(/You were not charged/)).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    renderWalletScreen('Fund', { isOffline: true });

    expect(await findButton('Continue to Paystack')).toBeDisabled();
  });
});

describe('Receipt', () => {
  test('shows why a payment failed, and offers to try again', async () => {
    renderReceipt({ ...UNPAID_FUNDING, status: 'failed', failureReason: 'Insufficient funds' });

    expect(await screen.findByText('Insufficient funds')).toBeOnTheScreen();
    expect(await findButton('Try paying again')).toBeEnabled();
  });

  test('polls a pending withdrawal until it is sent', async () => {
    const withdrawal = buildReceipt({ type: 'withdrawal', amountKobo: -500_000 });
    renderReceipt({ ...withdrawal, status: 'pending' }, { [VERIFY_ROUTE]: withdrawal });
    await screen.findByRole('heading', { name: 'On its way to your bank' });

    expect(await screen.findByRole('heading', { name: 'Withdrawal sent' })).toBeOnTheScreen();
  });

  test('says that a payment is with staff', async () => {
    renderReceipt(buildReceipt({ status: 'pending', isUnderReview: true }));

    expect(await screen.findByRole('heading', { name: 'We’re checking this payment' })).toBeOnTheScreen();
  });

  test('copies the reference', async () => {
    const { user } = renderReceipt(buildReceipt());

    await pressButtons(user, 'Copy reference');

    expect(setStringAsync).toHaveBeenCalledWith('fund-0a1b');
  });

  test('shares the amount, status and reference', async () => {
    const { user, services } = renderReceipt(buildReceipt());

    await pressButtons(user, 'Share receipt');

    expect(services.shareText).toHaveBeenCalledWith(expect.stringMatching(/₦1,000\nStatus: Successful[^]*fund-0a1b$/));
  });
});
