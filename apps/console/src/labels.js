export const TARGET_TYPE_LABELS = {
  product: 'Product',
  job: 'Job',
  profile: 'Service listing',
  campaign: 'Campaign',
  user: 'Member',
};

export const MEMBER_STATUS_LABELS = { active: 'Active', suspended: 'Suspended', deleted: 'Deleted' };

export const TRANSACTION_STATUS_LABELS = { pending: 'Pending', success: 'Successful', failed: 'Failed' };

export const TRANSACTION_TYPE_LABELS = {
  fund: 'Funding',
  task_earning: 'Task earning',
  campaign_debit: 'Campaign budget',
  campaign_refund: 'Campaign refund',
  withdrawal: 'Withdrawal',
  withdrawal_reversal: 'Withdrawal reversal',
  referral_bonus: 'Referral bonus',
  fee: 'Campaign fee',
  adjustment: 'Adjustment',
};

export function formatCount(count, noun) {
  return `${count.toLocaleString('en-NG')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatLocation({ city, state }) {
  return [...new Set([city, state])].filter(Boolean).join(', ');
}
