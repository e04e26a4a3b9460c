export const UNCONFIRMED_MESSAGE = 'We couldn’t confirm your purchase yet. It is saved, and you won’t pay twice.';

export const PURCHASE_ERROR_MESSAGES = {
  payment_failed: 'The store couldn’t complete the payment. Check your payment method and try again.',
  restore_failed: 'We couldn’t reach the store. Check your connection and try again.',
  nothing_to_restore: 'We found no membership on this phone’s store account.',
  purchase_pending: 'The store is still waiting for your payment. Check again once it has gone through.',
  purchase_voided: 'That purchase was cancelled or refunded.',
  purchase_in_use: 'That purchase belongs to another Ojaiki account. Sign in to that account to use it.',
  invalid_purchase: 'The store doesn’t recognise that purchase. If you were charged, contact support.',
  store_unavailable: UNCONFIRMED_MESSAGE,
  network_error: UNCONFIRMED_MESSAGE,
};
