import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { AmountText, Badge, ListRow, Stack } from '../../../components/ui';
import { describeTransactionType, formatSignedAmount, isCredit, STATUS_BADGES } from '../transactionLabels';

function getAmountColor(transaction) {
  if (transaction.status === 'failed') return 'muted';
  return isCredit(transaction) ? 'link' : 'text';
}

export const TransactionRow = memo(function TransactionRow({ transaction }) {
  const navigation = useNavigation();
  const { title, icon, tint } = describeTransactionType(transaction);
  return (
    <ListRow
      {...{ title, icon, tint }}
      subtitle={transaction.description}
      onPress={() => navigation.navigate('Receipt', { transactionId: transaction.id })}
      trailing={
        <Stack align="flex-end">
          <AmountText color={getAmountColor(transaction)}>{formatSignedAmount(transaction)}</AmountText>
          {transaction.status !== 'success' && <Badge {...STATUS_BADGES[transaction.status]} />}
        </Stack>
      }
    />
  );
});
