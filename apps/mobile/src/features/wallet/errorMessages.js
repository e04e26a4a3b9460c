export const FUNDING_ERROR_MESSAGES = {
  provider_unavailable: 'Payments aren’t available right now. You were not charged. Try again in a few minutes.',
};

export const ACCOUNT_LOOKUP_ERROR_MESSAGES = {
  account_not_resolved: 'We couldn’t find this account. Check the number and the bank.',
  unknown_bank: 'This bank can’t receive transfers right now. Choose another.',
  provider_unavailable: 'We can’t check bank accounts right now. Your details may be fine.',
};

export const WITHDRAWAL_ERROR_MESSAGES = {
  ...ACCOUNT_LOOKUP_ERROR_MESSAGES,
  provider_unavailable: 'We can’t reach the banks right now. Try again in a few minutes.',
  insufficient_balance: 'Your balance has changed and no longer covers this amount.',
  below_minimum: 'This is below the minimum withdrawal.',
  daily_limit_exceeded: 'This is over what you can still withdraw today.',
  withdrawals_suspended: 'Withdrawals are paused on your account. Contact support.',
};

export const PIN_RESET_ERROR_MESSAGES = {
  invalid_code: 'That code is wrong or has expired. Check it, or get a new one.',
  pin_reset_too_soon: 'You changed your email recently. For your safety, you can reset your PIN 24 hours after that.',
};
