import { formatNaira } from '@ojaiki/shared';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Gift from 'lucide-react-native/icons/gift';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { formatLongDate, formatTime } from '../../utils/dates';

const TRANSACTION_TYPES = {
  fund: { title: 'Wallet funded', icon: ArrowDownLeft, tint: 'green', detailLabel: 'Paid through' },
  task_earning: { title: 'Task approved', icon: CircleCheckBig, tint: 'green', detailLabel: 'Task' },
  campaign_debit: { title: 'Campaign', icon: Megaphone, tint: 'amber', detailLabel: 'For' },
  campaign_refund: { title: 'Campaign refund', icon: Undo2, tint: 'amber', detailLabel: 'For' },
  fee: { title: 'Campaign fee', icon: Percent, tint: 'neutral', detailLabel: 'Fee' },
  withdrawal: { title: 'Withdrawal', icon: ArrowUpRight, tint: 'neutral', detailLabel: 'To' },
  withdrawal_reversal: { title: 'Withdrawal reversed', icon: Undo2, tint: 'blue', detailLabel: 'Back from' },
  referral_bonus: { title: 'Referral bonus', icon: Gift, tint: 'violet', detailLabel: 'For' },
  adjustment: { title: 'Adjustment', icon: Scale, tint: 'neutral', detailLabel: 'Reason' },
};
const UNPAID_FUNDING = { ...TRANSACTION_TYPES.fund, title: 'Wallet funding', tint: 'neutral' };

export const STATUS_BADGES = {
  pending: { label: 'Pending', tint: 'amber' },
  success: { label: 'Successful', tint: 'green' },
  failed: { label: 'Failed', tint: 'rose' },
};

function isUnpaidFunding({ type, status }) {
  return type === 'fund' && status !== 'success';
}

export function describeTransactionType(transaction) {
  return isUnpaidFunding(transaction) ? UNPAID_FUNDING : TRANSACTION_TYPES[transaction.type];
}

/** Whether the transaction added to the balance. */
export function isCredit(transaction) {
  return transaction.amountKobo > 0 && !isUnpaidFunding(transaction);
}

export function formatSignedAmount(transaction) {
  return `${isCredit(transaction) ? '+' : ''}${formatNaira(transaction.amountKobo)}`;
}

/** Returns the receipt's `{ label, value }` rows. */
export function listReceiptDetails(receipt) {
  return [
    { label: describeTransactionType(receipt).detailLabel, value: receipt.description },
    { label: 'Name', value: receipt.accountName },
    { label: 'Date', value: formatLongDate(receipt.createdAt) },
    { label: 'Time', value: formatTime(receipt.createdAt) },
  ].filter(({ value }) => value);
}

export function formatReceiptText(receipt) {
  return [
    'Ojaiki receipt',
    `${describeTransactionType(receipt).title}: ${formatNaira(Math.abs(receipt.amountKobo))}`,
    `Status: ${STATUS_BADGES[receipt.status].label}`,
    receipt.failureReason,
    ...listReceiptDetails(receipt).map(({ label, value }) => `${label}: ${value}`),
    `Reference: ${receipt.reference}`,
  ]
    .filter(Boolean)
    .join('\n');
}
