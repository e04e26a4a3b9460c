import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';

import { ChipGroup } from '../../../components/forms';
import { Badge, IconButton, MessageState, ProgressBar, QueryList, Row, Screen, Text } from '../../../components/ui';
import { formatDate } from '../../../utils/dates';
import { PlatformRow, RowSubtitle } from '../../tasks';
import { formatCampaignTitle, getStatusBadge } from '../labels';
import { useCampaignsQuery } from '../queries';

const FILTER_OPTIONS = [
  { value: null, label: 'All' },
  { value: true, label: 'Running' },
  { value: false, label: 'Ended' },
];

const CampaignRow = memo(function CampaignRow({ campaign }) {
  const navigation = useNavigation();
  const { id, approvedCount, quantity, pendingCount } = campaign;
  return (
    <PlatformRow
      task={campaign}
      title={formatCampaignTitle(campaign)}
      subtitle={
        <RowSubtitle>{`${formatNaira(campaign.rewardKobo)} each · ${formatDate(campaign.createdAt)}`}</RowSubtitle>
      }
      trailing={false}
      onPress={() => navigation.navigate('CampaignDetail', { campaignId: id })}
    >
      <Row gap="md">
        <ProgressBar label="Approved" progress={approvedCount / quantity} style={{ flex: 1 }} />
        <Text variant="caption" color="muted">
          {`${approvedCount.toLocaleString('en-US')} of ${quantity.toLocaleString('en-US')}`}
        </Text>
      </Row>
      <Row wrap>
        <Badge {...getStatusBadge(campaign)} />
        {pendingCount > 0 && <Badge label={`${pendingCount} to review`} tint="amber" />}
      </Row>
    </PlatformRow>
  );
});

function renderCampaign(campaign) {
  return <CampaignRow campaign={campaign} />;
}

export function MyCampaignsScreen({ navigation }) {
  const [isLive, setIsLive] = useState(null);
  const campaignsQuery = useCampaignsQuery(isLive);
  const openAdvertise = () => navigation.navigate('Advertise', undefined, { pop: true });
  return (
    <Screen title="My campaigns" actions={<IconButton icon={Plus} label="New campaign" onPress={openAdvertise} />}>
      <QueryList
        query={campaignsQuery}
        renderItem={renderCampaign}
        header={<ChipGroup options={FILTER_OPTIONS} value={isLive} onChange={setIsLive} />}
        emptyState={
          <MessageState
            icon={Megaphone}
            tint="amber"
            title={isLive === null ? 'No campaigns yet' : `No ${isLive ? 'running' : 'ended'} campaigns`}
            message="Grow your page with real people. You check every proof."
            action={{ label: 'Start a campaign', onPress: openAdvertise }}
          />
        }
      />
    </Screen>
  );
}
