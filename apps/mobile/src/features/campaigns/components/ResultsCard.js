import { formatNaira } from '@ojaiki/shared';

import { AmountText, Badge, Card, ProgressBar, Row, Stack, Text } from '../../../components/ui';
import { PlatformTile } from '../../tasks';
import { formatCampaignTitle, getStatusBadge } from '../labels';
import { ApprovalsChart } from './ApprovalsChart';

export function ResultsCard({ campaign }) {
  const { approvedCount, quantity, dailyApprovals } = campaign;
  return (
    <Card gap="lg">
      <Row gap="md">
        <PlatformTile platform={campaign.platform} />
        <Stack fill>
          <Text weight="semibold" numberOfLines={3}>
            {formatCampaignTitle(campaign)}
          </Text>
          <Row justify="space-between" wrap>
            <Text variant="small" color="muted">{`${formatNaira(campaign.rewardKobo)} each`}</Text>
            <Badge {...getStatusBadge(campaign)} />
          </Row>
        </Stack>
      </Row>
      <Stack gap="sm">
        <Row gap="xs" align="baseline">
          <AmountText variant="title">{approvedCount.toLocaleString('en-US')}</AmountText>
          <Text variant="small" color="muted" style={{ flex: 1 }}>
            {`of ${quantity.toLocaleString('en-US')} approved`}
          </Text>
          <AmountText>{`${Math.floor((approvedCount * 100) / quantity)}%`}</AmountText>
        </Row>
        <ProgressBar label="Approved" progress={approvedCount / quantity} height={8} />
      </Stack>
      {dailyApprovals && approvedCount > 0 && <ApprovalsChart days={dailyApprovals} />}
    </Card>
  );
}
