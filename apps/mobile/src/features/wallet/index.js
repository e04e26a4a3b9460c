import { FundScreen } from './screens/FundScreen';
import { ReceiptScreen } from './screens/ReceiptScreen';
import { ResetPinScreen } from './screens/ResetPinScreen';
import { WalletScreen } from './screens/WalletScreen';
import { WithdrawScreen } from './screens/WithdrawScreen';

export { BalanceCard } from './components/BalanceCard';
export { useBalancesQuery, useEarningTotalsQuery } from './queries';

export const walletScreens = [
  { name: 'Wallet', component: WalletScreen, path: 'wallet' },
  { name: 'Fund', component: FundScreen },
  { name: 'Withdraw', component: WithdrawScreen },
  { name: 'Receipt', component: ReceiptScreen },
  { name: 'ResetPin', component: ResetPinScreen },
];
