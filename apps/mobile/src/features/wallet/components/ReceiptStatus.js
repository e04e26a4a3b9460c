import { formatNaira } from '@ojaiki/shared';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';

import { AmountText, Badge, Card, IconTile, Stack, Text, useAnnouncement } from '../../../components/ui';
import { spacing } from '../../../theme';
import { describeTransactionType, STATUS_BADGES } from '../transactionLabels';

const STATUS_ICONS = { pending: Clock, success: Check, failed: X };
const PAYMENT_STATUS_TEXTS = {
  fund: {
    pending: {
      title: 'Waiting for your payment',
      message: 'Already paid? Your wallet is funded as soon as Paystack confirms it, even if you leave this page.',
    },
    success: { title: 'Wallet funded', message: 'The money was added to your wallet.' },
    failed: { title: 'Payment failed' },
  },
  withdrawal: {
    pending: {
      title: 'On its way to your bank',
      message: 'Most transfers arrive within minutes. You can leave this page: we’ll tell you when it’s done.',
    },
    success: { title: 'Withdrawal sent', message: 'It may take a few minutes to show.' },
    failed: { title: 'Withdrawal failed', message: 'The money is back in your wallet.' },
  },
};
const UNDER_REVIEW_TEXTS = {
  title: 'We’re checking this payment',
  message: 'It is taking longer than usual, so our team is looking into it. You don’t need to do anything.',
};

/** The top of a receipt: the amount, what happened to it, and what happens next. */
export function ReceiptStatus({ receipt }) {
  const { type, status, failureReason } = receipt;
  const typeLabels = describeTransactionType(receipt);
  const paymentTexts =
    receipt.isUnderReview && status === 'pending' ? UNDER_REVIEW_TEXTS : PAYMENT_STATUS_TEXTS[type]?.[status];
  const { title, message } = paymentTexts ?? typeLabels;
  const tile = paymentTexts ? { icon: STATUS_ICONS[status], tint: STATUS_BADGES[status].tint } : typeLabels;
  useAnnouncement(title);

  return (
    <Card style={{ alignItems: 'center', paddingVertical: spacing.xxl }}>
      <IconTile icon={tile.icon} tint={tile.tint} size={64} />
      <Stack align="center">
        <Text variant="section" role="heading" align="center">
          {title}
        </Text>
        <AmountText variant="balance" numberOfLines={1} adjustsFontSizeToFit>
          {formatNaira(Math.abs(receipt.amountKobo))}
        </AmountText>
      </Stack>
      <Badge {...STATUS_BADGES[status]} />
      {failureReason || message ? (
        <Stack gap="xs">
          {failureReason ? (
            <Text weight="medium" color="danger" align="center">
              {failureReason}
            </Text>
          ) : null}
          {message ? (
            <Text color="muted" align="center">
              {message}
            </Text>
          ) : null}
        </Stack>
      ) : null}
    </Card>
  );
}
