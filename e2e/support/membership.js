import { callApi } from './api.js';
import { pressButton } from './fixtures.js';

/** Buys membership for `user` in the fake store, and has the server verify the receipt. */
export async function purchaseMembership(user) {
  const response = await fetch(`${process.env.FAKES_URL}/stores/purchases`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ obfuscatedExternalAccountId: user.id }),
  });
  return callApi(user, 'POST', '/membership/purchases', await response.json());
}

/** Starts the purchase on the Membership screen, and presses `outcomeLabel` in the fake store's dialog. */
export async function payInFakeStore(page, outcomeLabel = 'Pay') {
  await pressButton(page, 'Become a member for ₦1,000');
  await pressButton(page, outcomeLabel);
}
