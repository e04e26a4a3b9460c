import { formatNaira } from '@ojaiki/shared';

import { useReferenceData } from '../../../api';
import { Divider, Stack, SummaryRow } from '../../../components/ui';

export function CostSummary({ cost, balanceKobo }) {
  const { feePercent } = useReferenceData().campaigns;
  const rewardsLabel = `${cost.quantity.toLocaleString('en-US')} × ${formatNaira(cost.rewardKobo)}`;
  return (
    <Stack gap="sm">
      <SummaryRow label={rewardsLabel} value={formatNaira(cost.budgetKobo)} />
      <SummaryRow label={`Ojaiki fee (${feePercent}%)`} value={formatNaira(cost.feeKobo)} />
      <Divider />
      <SummaryRow label="Total" value={formatNaira(cost.totalKobo)} isTotal />
      {balanceKobo !== undefined && <SummaryRow label="Your balance" value={formatNaira(balanceKobo)} />}
    </Stack>
  );
}
