import { callApi } from './api.js';

/** Buys membership for `user` in the fake store, and has the server verify the receipt. */
export async function purchaseMembership(user) {
  const response = await fetch(`${process.env.FAKES_URL}/stores/purchases`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ obfuscatedExternalAccountId: user.id }),
  });
  return callApi(user, 'POST', '/membership/purchases', await response.json());
}
