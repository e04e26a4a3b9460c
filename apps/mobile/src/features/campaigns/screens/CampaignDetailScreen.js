import { formatNaira } from '@ojaiki/shared';
import ExternalLink from 'lucide-react-native/icons/external-link';
import History from 'lucide-react-native/icons/history';

import { Card, DetailScreen, Divider, ListRow, RowGroup, Section, SummaryRow, Text } from '../../../components/ui';
import { HiddenNotice } from '../../safety';
import { formatTargetUrl, useOpenLink } from '../../tasks';
import { CampaignMenu, InactiveCampaignButton } from '../components/CampaignActions';
import { ResultsCard } from '../components/ResultsCard';
import { ReviewQueue } from '../components/ReviewQueue';
import { isLiveCampaign } from '../labels';
import { useCampaignQuery, useProofsQuery } from '../queries';

function BudgetSection({ campaign }) {
  const { budget } = campaign;
  return (
    <Section title="Budget">
      <Card gap="sm">
        <SummaryRow label="Spent" value={formatNaira(budget.spentKobo)} />
        <SummaryRow label="Held for earners" value={formatNaira(budget.heldKobo)} />
        {isLiveCampaign(campaign) ? (
          <SummaryRow label="Refundable" value={formatNaira(budget.refundableKobo)} />
        ) : (
          <SummaryRow label="Refunded" value={formatNaira(budget.refundedKobo)} />
        )}
        <Divider />
        <SummaryRow label="Total with fee" value={formatNaira(budget.totalKobo)} isTotal />
      </Card>
    </Section>
  );
}

export function CampaignDetailScreen({ navigation, route }) {
  const { campaignId } = route.params;
  const openLink = useOpenLink();
  const campaignQuery = useCampaignQuery(campaignId);
  const proofsQuery = useProofsQuery(campaignId, 'pending');
  const isLoaded = !campaignQuery.isPlaceholderData;
  const refetch = () => Promise.all([campaignQuery.refetch(), proofsQuery.refetch()]);

  return (
    <DetailScreen
      title="Campaign"
      query={{ ...campaignQuery, refetch }}
      renderActions={(campaign) => isLoaded && <CampaignMenu campaign={campaign} />}
      renderFooter={(campaign) =>
        isLoaded && campaign.status !== 'active' && <InactiveCampaignButton campaign={campaign} />
      }
    >
      {(campaign) => (
        <>
          {campaign.hiddenAt && <HiddenNotice reason={campaign.hiddenReason} hiddenAt={campaign.hiddenAt} />}
          <ResultsCard campaign={campaign} />
          {(isLiveCampaign(campaign) || campaign.pendingCount > 0) && (
            <ReviewQueue campaign={campaign} proofsQuery={proofsQuery} />
          )}
          {isLoaded && <BudgetSection campaign={campaign} />}
          {campaign.instructions ? (
            <Section title="Your instructions">
              <Text>{campaign.instructions}</Text>
            </Section>
          ) : null}
          <RowGroup>
            <ListRow
              title="Reviewed proofs"
              subtitle="Approvals, rejections and disputes"
              icon={History}
              onPress={() => navigation.navigate('ReviewedProofs', { campaignId })}
            />
            <ListRow
              title="Open your link"
              subtitle={formatTargetUrl(campaign.targetUrl)}
              icon={ExternalLink}
              onPress={() => openLink(campaign.targetUrl)}
            />
          </RowGroup>
        </>
      )}
    </DetailScreen>
  );
}
