import { RefreshCw } from 'lucide-react';

import { ActionButton } from '../../components/ActionButton';
import { Amount, MemberLink, Reference, TitleCell } from '../../components/Cells';
import { buildWaitingColumn, QueuePage } from '../../components/QueuePage';
import { TRANSACTION_STATUS_LABELS, TRANSACTION_TYPE_LABELS } from '../../labels';
import { dismissPayment, usePaymentsQuery, verifyPayment } from './queries';

const ATTENTION_REASON_LABELS = {
  amount_mismatch: 'Paystack shows a different amount',
  currency_mismatch: 'Not paid in naira',
  mode_mismatch: 'Test and live modes differ',
  reference_mismatch: 'Paystack shows a different reference',
  dispute_open: 'The payer has disputed it',
  otp_required: 'Paystack is waiting for a transfer OTP',
  pending_too_long: 'Pending for over 24 hours',
  status_mismatch: 'Paystack’s status disagrees with ours',
  refund_amount_unknown: 'Paystack doesn’t show how much it refunded',
  remainder_uncredited: 'Partly refunded, and the rest was never credited',
};

const COLUMNS = [
  {
    header: 'Problem',
    renderCell: (payment) => (
      <TitleCell
        title={ATTENTION_REASON_LABELS[payment.attentionReason]}
        subtitle={<Reference>{payment.reference}</Reference>}
      />
    ),
  },
  {
    header: 'Member',
    renderCell: (payment) => (
      <TitleCell
        title={<MemberLink id={payment.userId} name={payment.userName} />}
        subtitle={`${TRANSACTION_TYPE_LABELS[payment.type]} · ${TRANSACTION_STATUS_LABELS[payment.status]}`}
      />
    ),
  },
  {
    header: 'Amount',
    isRightAligned: true,
    renderCell: (payment) => <Amount amountKobo={Math.abs(payment.amountKobo)} />,
  },
  buildWaitingColumn((payment) => payment.createdAt),
  { header: 'Actions', isRightAligned: true, renderCell: (payment) => <PaymentActions payment={payment} /> },
];

export function PaymentsPage() {
  return (
    <QueuePage
      queueName="payments"
      description="Funding and withdrawals that did not settle by themselves. Oldest first."
      emptyDescription="Payments that disagree with Paystack, or stay pending for a day, appear here."
      query={usePaymentsQuery()}
      columns={COLUMNS}
    />
  );
}

function formatCheckResult({ status, attentionReason }) {
  return attentionReason
    ? `Still needs attention: ${ATTENTION_REASON_LABELS[attentionReason]}.`
    : `Checked. The payment is ${TRANSACTION_STATUS_LABELS[status].toLowerCase()}.`;
}

function PaymentActions({ payment }) {
  return (
    <div className="flex justify-end gap-2">
      <ActionButton
        label="Verify again"
        icon={RefreshCw}
        title="Ask Paystack again?"
        description="We apply whatever Paystack answers. A payment is never credited or sent twice."
        performAction={(reason) => verifyPayment(payment.id, reason)}
        successMessage={formatCheckResult}
      />
      <ActionButton
        label="Dismiss"
        variant="dangerOutline"
        title="Take this off the queue?"
        description="No money moves. Do this once the payment is dealt with in Paystack’s dashboard, for example by a refund."
        performAction={(reason) => dismissPayment(payment.id, reason)}
        successMessage="Payment dismissed."
      />
    </div>
  );
}
