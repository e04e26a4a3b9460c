import { act, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, NETWORK_ERROR, pressButtons, renderScreen } from '../../../test';
import { buildReceipt } from '../../../test/walletFixtures';

const RESOLVE_ROUTE = 'POST /bank-accounts/resolve';
const HOLDER = { accountName: 'EXAMPLE ADA', isNameMatch: true };
const SAVED_ACCOUNT = { ...HOLDER, id: 'account-1', bankCode: '058', bankName: 'GTBank', accountNumber: '0000000017' };
const RECEIPT = buildReceipt({ type: 'withdrawal', amountKobo: -500_000, description: 'GTBank ···· 0017' });
const OPTIONS = {
  balanceKobo: 1_000_000,
  dailyLimitKobo: 5_000_000,
  remainingDailyLimitKobo: 5_000_000,
  isSuspended: false,
  remainingPinAttempts: 5,
  savedAccounts: [SAVED_ACCOUNT],
};
const BANKS = [
  { code: '999992', name: 'OPay', registeredName: 'OPay Digital Services Limited', acceptsPhoneNumber: true },
  { code: '058', name: 'GTBank', registeredName: 'Guaranty Trust Bank', acceptsPhoneNumber: false },
];

function renderWithdraw({ options, api } = {}) {
  return renderScreen('Withdraw', {
    api: {
      'GET /withdrawal-options': { ...OPTIONS, ...options },
      'GET /banks': BANKS,
      [RESOLVE_ROUTE]: HOLDER,
      'POST /withdrawals': RECEIPT,
      ...api,
    },
  });
}

async function submitAmount(user, amount) {
  await user.type(await screen.findByLabelText('Amount'), amount);
  await pressButtons(user, 'Continue');
}

async function acceptSummary(user) {
  await submitAmount(user, '5000');
  await pressButtons(user, 'Withdraw ₦5,000');
}

function enterPin(user, pin) {
  return pressButtons(user, ...pin);
}

async function enterAccount(user, bankName, accountNumber) {
  await pressButtons(user, 'Bank', bankName);
  await user.paste(screen.getByLabelText('Account number'), accountNumber);
}

describe('amount', () => {
  test.each([
    ['900', { balanceKobo: 90_000 }, 'The minimum withdrawal is ₦1,000.'],
    ['10,000.01', {}, 'That’s more than your balance of ₦10,000.'],
    ['3k', { remainingDailyLimitKobo: 200_000 }, 'You can withdraw up to ₦2,000 more today.'],
    ['1k', { remainingDailyLimitKobo: 0 }, 'You’ve reached today’s limit. It resets at midnight.'],
  ])('refuses %s with %j', async (amount, options, expectedMessage) => {
    const { user } = renderWithdraw({ options });

    await submitAmount(user, amount);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not asked for while withdrawals are paused', async () => {
    renderWithdraw({ options: { isSuspended: true } });

    expect(await screen.findByRole('heading', { name: 'Withdrawals are paused' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});

describe('new account', () => {
  const options = { savedAccounts: [] };

  test('resolves an OPay phone number without its leading zero', async () => {
    const { user, getRequests } = renderWithdraw({ options });

    await enterAccount(user, 'OPay', '0803 000 0001');

    expect(await screen.findByText('EXAMPLE ADA')).toBeOnTheScreen();
    expect(getRequests(RESOLVE_ROUTE).map(({ body }) => body)).toEqual([
      { bankCode: '999992', accountNumber: '8030000001' },
    ]);
  });

  test('never sends a card number', async () => {
    const { user, getRequests } = renderWithdraw({ options });
    await enterAccount(user, 'GTBank', '5399000000000001');

    await submitAmount(user, '5000');

    expect(await screen.findByText(/looks like a card number/)).toBeOnTheScreen();
    expect(getRequests(RESOLVE_ROUTE)).toEqual([]);
  });

  test('clears the name when the number is edited', async () => {
    const { user } = renderWithdraw({ options });
    await enterAccount(user, 'GTBank', '0000000017');
    await screen.findByText('EXAMPLE ADA');

    await user.type(screen.getByLabelText('Account number'), '{Backspace}');

    expect(screen.queryByText('EXAMPLE ADA')).toBeNull();
  });

  test('ignores a late name for an earlier number', async () => {
    let sendLateResponse;
    const resolveAccount = ({ body }) =>
      body.accountNumber === '0000000017' ? new Promise((resolve) => (sendLateResponse = resolve)) : HOLDER;
    const { user } = renderWithdraw({ options, api: { [RESOLVE_ROUTE]: resolveAccount } });
    await enterAccount(user, 'GTBank', '0000000017');
    await screen.findByText('Checking this account…');
    await user.paste(screen.getByLabelText('Account number'), '0000000024');
    await screen.findByText('EXAMPLE ADA');

    await act(async () => sendLateResponse({ accountName: 'SOMEONE ELSE', isNameMatch: false }));

    expect(screen.queryByText('SOMEONE ELSE')).toBeNull();
  });

  test.each([
    [{ accountName: 'MUSA SANI', isNameMatch: false }, /This name is different from yours/],
    [buildErrorResponse(422, 'account_not_resolved'), /We couldn’t find this account/],
    [buildErrorResponse(503, 'provider_unavailable'), /Your details may be fine/],
  ])('explains the lookup result %j', async (response, expectedText) => {
    const { user } = renderWithdraw({ options, api: { [RESOLVE_ROUTE]: response } });

    await enterAccount(user, 'GTBank', '0000000017');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  test('sends to a saved account and opens the receipt', async () => {
    const { user, getRequests } = renderWithdraw();

    await acceptSummary(user);
    await enterPin(user, '2580');

    expect(await screen.findByRole('heading', { name: 'Withdrawal sent' })).toBeOnTheScreen();
    expect(getRequests('POST /withdrawals').map(({ body }) => body)).toEqual([
      { amountKobo: 500_000, bankCode: '058', accountNumber: '0000000017', pin: '2580' },
    ]);
  });

  test('sends nothing when a new PIN is not repeated correctly', async () => {
    const { user, getRequests } = renderWithdraw({ options: { remainingPinAttempts: null } });

    await acceptSummary(user);
    await enterPin(user, '25802581');

    expect(screen.getByText('Those didn’t match. Choose your PIN again.')).toBeOnTheScreen();
    expect(getRequests('POST /withdrawals')).toEqual([]);
  });

  test('shows the tries left after a wrong PIN', async () => {
    let remainingPinAttempts = 2;
    function refusePin() {
      remainingPinAttempts -= 1;
      return buildErrorResponse(422, 'wrong_pin', { pin: 'wrong_pin' });
    }
    const getOptions = () => ({ ...OPTIONS, remainingPinAttempts });
    const { user } = renderWithdraw({ api: { 'POST /withdrawals': refusePin, 'GET /withdrawal-options': getOptions } });

    await acceptSummary(user);
    await enterPin(user, '1111');

    expect(await screen.findByText('That PIN is wrong. 1 try left.')).toBeOnTheScreen();
  });

  test('offers a reset for a locked PIN', async () => {
    const { user, getCurrentRoute } = renderWithdraw({ options: { remainingPinAttempts: 0 } });

    await acceptSummary(user);
    await pressButtons(user, 'Reset PIN');

    expect(getCurrentRoute().name).toBe('ResetPin');
  });

  test('explains why the server refused the amount', async () => {
    const { user } = renderWithdraw({ api: { 'POST /withdrawals': buildErrorResponse(409, 'insufficient_balance') } });

    await acceptSummary(user);
    await enterPin(user, '2580');

    expect(await screen.findByText(/no longer covers this amount/)).toBeOnTheScreen();
  });

  test('says that it is checking, not that it failed, when the response is lost', async () => {
    const { user } = renderWithdraw({ api: { 'POST /withdrawals': NETWORK_ERROR } });

    await acceptSummary(user);
    await enterPin(user, '2580');

    expect(await screen.findByText('We’re checking whether that went through…')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('removes a saved account after confirmation', async () => {
  let savedAccounts = [SAVED_ACCOUNT];
  const { user } = renderWithdraw({
    api: {
      'GET /withdrawal-options': () => ({ ...OPTIONS, savedAccounts }),
      'DELETE /bank-accounts/account-1': () => (savedAccounts = []),
    },
  });

  await pressButtons(user, 'Remove GTBank ···· 0017', 'Remove');

  expect(await screen.findByLabelText('Account number')).toBeOnTheScreen();
});

describe('PIN reset', () => {
  async function submitReset(resetResponse) {
    const api = { 'POST /withdrawal-pin/reset-code': '', 'POST /withdrawal-pin/reset': resetResponse };
    const view = renderScreen('ResetPin', { api });
    await pressButtons(view.user, 'Email me a code');
    await view.user.type(await screen.findByLabelText('Code'), '123 456');
    await pressButtons(view.user, 'Choose a new PIN');
    await enterPin(view.user, '43214321');
    return view;
  }

  test('sends the code with the new PIN, and goes back', async () => {
    const { getRequests, getCurrentRoute } = await submitReset('');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(getRequests('POST /withdrawal-pin/reset')[0].body).toEqual({ code: '123456', pin: '4321' });
  });

  test('shows a wrong code beside its field', async () => {
    await submitReset(buildErrorResponse(422, 'invalid_code', { code: 'invalid_code' }));

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });
});
