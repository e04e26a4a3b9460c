import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, NETWORK_ERROR, pressButtons, renderScreen, TEST_ACCOUNT } from '../../../test';
import { Button } from '../../components/ui';
import { billing as productionBilling } from '../../services/billing';
import { getDraft, saveDraft } from '../../stores/drafts';
import { PurchaseRecovery, useMembershipGate } from '.';

const VERIFY_ROUTE = 'POST /membership/purchases';
const BUY_LABEL = 'Become a member for ₦1,000';
const RECEIPT = { store: 'google_play', transactionId: 'token-1' };
const OFFER = {
  productSku: 'ojaiki_membership',
  availableStores: ['google_play'],
  openTasks: { taskCount: 46, totalRewardKobo: 318_000, isLowerBound: false },
};

function renderAsNonMember({ name = 'Membership', api, billing, ...options } = {}) {
  return renderScreen(name, {
    account: { isMember: false, memberSince: null },
    api: { 'GET /membership': OFFER, [VERIFY_ROUTE]: TEST_ACCOUNT, ...api },
    services: {
      billing: {
        store: 'google_play',
        getProduct: async () => ({ localizedPrice: '₦1,000' }),
        purchase: jest.fn(async () => RECEIPT),
        restore: async () => RECEIPT,
        ...billing,
      },
    },
    ...options,
  });
}

function getStoredReceipt() {
  return getDraft(TEST_ACCOUNT.id, 'unverifiedReceipt');
}

describe('Membership', () => {
  test('shows the open tasks before payment, and promises no income', async () => {
    renderAsNonMember();

    expect(await screen.findByLabelText('Open tasks: 46')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rewards in total: ₦3,180')).toBeOnTheScreen();
    expect(screen.getByText(/does not promise any income/)).toBeOnTheScreen();
  });

  test('marks totals that are a lower bound', async () => {
    const openTasks = { taskCount: 500, totalRewardKobo: 4_500_000, isLowerBound: true };
    renderAsNonMember({ api: { 'GET /membership': { ...OFFER, openTasks } } });

    expect(await screen.findByLabelText('Open tasks: 500+')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rewards in total: ₦45,000+')).toBeOnTheScreen();
  });

  test('buys for this account and sends the receipt', async () => {
    const { user, services, getRequests } = renderAsNonMember();

    await pressButtons(user, BUY_LABEL);

    expect(await screen.findByText('You’re a member')).toBeOnTheScreen();
    expect(services.billing.purchase).toHaveBeenCalledWith('ojaiki_membership', { accountId: TEST_ACCOUNT.id });
    expect(getRequests(VERIFY_ROUTE).map((request) => request.body)).toEqual([RECEIPT]);
  });

  test('sends nothing and shows no error after a cancellation', async () => {
    const { user, getRequests } = renderAsNonMember({ billing: { purchase: async () => null } });

    await pressButtons(user, BUY_LABEL);

    expect(await screen.findByRole('button', { name: BUY_LABEL, busy: false })).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t/)).toBeNull();
    expect(getRequests(VERIFY_ROUTE)).toEqual([]);
  });

  test('explains a failed payment', async () => {
    const { user } = renderAsNonMember({ billing: { purchase: () => Promise.reject(new Error('declined')) } });

    await pressButtons(user, BUY_LABEL);

    expect(await screen.findByText(/couldn’t complete the payment/)).toBeOnTheScreen();
  });

  test('resends the same receipt after a lost response, with no second purchase', async () => {
    const verify = jest.fn().mockReturnValueOnce(NETWORK_ERROR).mockReturnValue(TEST_ACCOUNT);
    const { user, services } = renderAsNonMember({ api: { [VERIFY_ROUTE]: verify } });
    await pressButtons(user, BUY_LABEL);
    await screen.findByText(/you won’t pay twice/);

    await pressButtons(user, 'Confirm my purchase');

    expect(await screen.findByText('You’re a member')).toBeOnTheScreen();
    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('explains a stored receipt, and offers no second purchase', async () => {
    await saveDraft(TEST_ACCOUNT.id, 'unverifiedReceipt', RECEIPT);

    renderAsNonMember();

    expect(await screen.findByText(/you won’t pay twice/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });

  test('restores a purchase', async () => {
    const { user } = renderAsNonMember();

    await pressButtons(user, 'Restore purchase');

    expect(await screen.findByText('You’re a member')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    const { user } = renderAsNonMember({ billing: { restore: async () => null } });

    await pressButtons(user, 'Restore purchase');

    expect(await screen.findByText(/We found no membership/)).toBeOnTheScreen();
  });

  test('discards a receipt that belongs to another account', async () => {
    const { user } = renderAsNonMember({ api: { [VERIFY_ROUTE]: buildErrorResponse(409, 'purchase_in_use') } });

    await pressButtons(user, 'Restore purchase');

    expect(await screen.findByText(/belongs to another Ojaiki account/)).toBeOnTheScreen();
    expect(getStoredReceipt()).toBeUndefined();
  });

  test.each([
    ['the production billing service', { billing: productionBilling }],
    ['a store that the server cannot verify', { api: { 'GET /membership': { ...OFFER, availableStores: [] } } }],
  ])('is unavailable with %s', async (_description, options) => {
    renderAsNonMember(options);

    expect(await screen.findByText('Membership isn’t on sale right now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Become a member/ })).toBeNull();
  });

  test('disables the purchase offline', async () => {
    const { setOffline } = renderAsNonMember();
    const button = await screen.findByRole('button', { name: BUY_LABEL });

    await setOffline();

    expect(button).toBeDisabled();
  });
});

describe('PurchaseRecovery', () => {
  test('verifies a stored receipt at launch', async () => {
    await saveDraft(TEST_ACCOUNT.id, 'unverifiedReceipt', RECEIPT);

    renderAsNonMember({ name: 'Launch', component: PurchaseRecovery });

    expect(await screen.findByText('Your membership is confirmed.')).toBeOnTheScreen();
    expect(getStoredReceipt()).toBeUndefined();
  });

  test('keeps the receipt while the payment is pending', async () => {
    await saveDraft(TEST_ACCOUNT.id, 'unverifiedReceipt', RECEIPT);
    const api = { [VERIFY_ROUTE]: buildErrorResponse(409, 'purchase_pending') };

    const { queryClient } = renderAsNonMember({ name: 'Launch', component: PurchaseRecovery, api });

    await waitFor(() => expect(queryClient.getMutationCache().findAll({ status: 'error' })).toHaveLength(1));
    expect(getStoredReceipt()).toEqual(RECEIPT);
  });
});

describe('useMembershipGate', () => {
  function GatedScreen({ navigation }) {
    const requireMembership = useMembershipGate();
    return <Button label="Start" onPress={() => requireMembership(() => navigation.navigate('Refer'))} />;
  }

  test('runs the action for a member', async () => {
    const { user, getCurrentRoute } = renderScreen('Gated', { component: GatedScreen });

    await pressButtons(user, 'Start');

    expect(getCurrentRoute().name).toBe('Refer');
  });

  test('continues to the action after a purchase', async () => {
    const { user, getCurrentRoute } = renderAsNonMember({ name: 'Gated', component: GatedScreen });
    await pressButtons(user, 'Start');
    await pressButtons(user, BUY_LABEL);

    await pressButtons(user, 'Continue');

    expect(getCurrentRoute().name).toBe('Refer');
  });
});
