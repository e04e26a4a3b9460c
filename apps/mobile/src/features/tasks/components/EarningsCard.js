import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';

import { useReferenceData } from '../../../api';
import { Button, Card, ProgressBar, Row, Stack, Statistic, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

function WithdrawalProgress({ balanceKobo }) {
  const navigation = useNavigation();
  const { minWithdrawalKobo } = useReferenceData().money;
  const missingKobo = minWithdrawalKobo - balanceKobo;
  return (
    <Stack gap="sm">
      <ProgressBar label="Progress to the minimum withdrawal" progress={balanceKobo / minWithdrawalKobo} height={8} />
      <Row>
        <Text variant="small" color="muted" style={{ flex: 1 }}>
          {missingKobo > 0
            ? `${formatNaira(missingKobo)} more to reach the ${formatNaira(minWithdrawalKobo)} minimum withdrawal`
            : 'Minimum reached'}
        </Text>
        {missingKobo <= 0 && (
          <Button
            label="Withdraw"
            variant="link"
            style={{ marginVertical: -spacing.md }}
            onPress={() => navigation.navigate('Withdraw')}
          />
        )}
      </Row>
    </Stack>
  );
}

/** `totals` and `balances` are undefined while they load. */
export function EarningsCard({ totals, balances }) {
  return (
    <Card gap="lg">
      <Row align="flex-start">
        <Statistic fill label="Earned" value={totals ? formatNaira(totals.earnedKobo) : '–'} color="link" />
        <Statistic fill label="Awaiting review" value={totals ? formatNaira(totals.awaitingReviewKobo) : '–'} />
      </Row>
      {balances && <WithdrawalProgress balanceKobo={balances.balanceKobo} />}
    </Card>
  );
}
