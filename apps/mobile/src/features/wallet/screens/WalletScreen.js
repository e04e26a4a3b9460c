import { formatNaira } from '@ojaiki/shared';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';

import { Banner, Chip, ChipRow, MessageState, QueryList, Screen } from '../../../components/ui';
import { formatDay } from '../../../utils/dates';
import { openTab } from '../../../utils/openTab';
import { findDestinationBankName } from '../banks';
import { BalanceCard } from '../components/BalanceCard';
import { TransactionRow } from '../components/TransactionRow';
import { useBalancesQuery, useEarningTotalsQuery, usePaymentVerification, useTransactionsQuery } from '../queries';

const FILTERS = [
  { value: null, label: 'All' },
  { value: 'earnings', label: 'Earnings' },
  { value: 'funding', label: 'Funding' },
  { value: 'withdrawals', label: 'Withdrawals' },
  { value: 'campaigns', label: 'Campaigns' },
];

const renderTransaction = (transaction) => <TransactionRow transaction={transaction} />;
const getDayTitle = (transaction) => formatDay(transaction.createdAt);

export function WalletScreen({ navigation }) {
  const [filter, setFilter] = useState(null);
  const balancesQuery = useBalancesQuery();
  const totalsQuery = useEarningTotalsQuery();
  const transactionsQuery = useTransactionsQuery(filter);
  // The header describes the whole wallet, whichever filter the list has.
  const recentTransactions = useTransactionsQuery(null).items;
  const heldKobo = balancesQuery.data?.heldKobo;
  const pendingFunding = recentTransactions.find(({ type, status }) => type === 'fund' && status === 'pending');
  usePaymentVerification({ isPolling: Boolean(pendingFunding) || heldKobo > 0 });

  const header = (
    <>
      <BalanceCard
        {...balancesQuery.data}
        bankName={findDestinationBankName(recentTransactions, heldKobo)}
        awaitingReviewKobo={totalsQuery.data?.awaitingReviewKobo}
      />
      {pendingFunding && (
        <Banner
          tint="amber"
          icon={Clock}
          message={`Your ${formatNaira(pendingFunding.amountKobo)} payment isn’t finished.`}
          action={{
            label: 'Resume',
            onPress: () => navigation.navigate('Receipt', { transactionId: pendingFunding.id }),
          }}
        />
      )}
      <ChipRow>
        {FILTERS.map(({ value, label }) => (
          <Chip key={label} label={label} isSelected={value === filter} onPress={() => setFilter(value)} />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen title="Wallet">
      <QueryList
        query={{
          ...transactionsQuery,
          isRefetchError: transactionsQuery.isRefetchError || balancesQuery.isError,
          refetch: () => Promise.all([balancesQuery.refetch(), totalsQuery.refetch(), transactionsQuery.refetch()]),
        }}
        header={header}
        renderItem={renderTransaction}
        getGroupTitle={getDayTitle}
        onClearFilters={filter ? () => setFilter(null) : undefined}
        emptyState={
          <MessageState
            icon={Wallet}
            title="No transactions yet"
            message="Every naira you earn, add or withdraw shows here, with a receipt."
            action={{ label: 'Find a task', onPress: () => openTab(navigation, 'Tasks') }}
          />
        }
      />
    </Screen>
  );
}
