import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components/ui';
import { openTab } from '../../../utils/openTab';

/** Explains the one limit, if any, that keeps the user from withdrawing their whole balance. */
export function WithdrawalLimits({ options, limits }) {
  const navigation = useNavigation();
  const { balanceKobo, dailyLimitKobo, remainingDailyLimitKobo } = options;
  const { minWithdrawalKobo, verifiedDailyWithdrawalLimitKobo } = limits;

  if (balanceKobo < minWithdrawalKobo) {
    const shortfallText = formatNaira(minWithdrawalKobo - balanceKobo);
    return (
      <Banner
        message={`Withdrawals start at ${formatNaira(minWithdrawalKobo)}. You need ${shortfallText} more.`}
        action={{ label: 'Find a task', onPress: () => openTab(navigation, 'Tasks') }}
      />
    );
  }
  if (balanceKobo <= remainingDailyLimitKobo) return null;

  const title = `${formatNaira(remainingDailyLimitKobo)} of today’s limit left`;
  if (dailyLimitKobo >= verifiedDailyWithdrawalLimitKobo) {
    return <Banner title={title} message={`You can withdraw ${formatNaira(dailyLimitKobo)} a day.`} />;
  }
  return (
    <Banner
      title={title}
      message={`Verify your identity to withdraw up to ${formatNaira(verifiedDailyWithdrawalLimitKobo)} a day.`}
      action={{ label: 'Verify', onPress: () => navigation.navigate('VerifyIdentity') }}
    />
  );
}
