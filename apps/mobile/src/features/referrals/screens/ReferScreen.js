import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';

import {
  Banner,
  Button,
  hasQueryContent,
  ListRow,
  QueryFallbackScreen,
  QueryList,
  RowGroup,
  Screen,
  Text,
} from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { InviteHeader } from '../components/InviteHeader';
import { ReferralRow } from '../components/ReferralRow';
import { useReferralsQuery, useReferralSummaryQuery } from '../queries';

const TITLE = 'Refer a friend';

const renderReferral = (referral) => <ReferralRow referral={referral} />;

export function ReferScreen({ route }) {
  const { shareText } = useServices();
  const summaryQuery = useReferralSummaryQuery();
  const referralsQuery = useReferralsQuery();
  if (!hasQueryContent(summaryQuery)) return <QueryFallbackScreen title={TITLE} query={summaryQuery} />;

  const { referralCode, inviteUrl } = summaryQuery.data;
  const shareInvite = () =>
    shareText(`Join me on Ojaiki for tasks, jobs and a market near you. Use my code ${referralCode}: ${inviteUrl}`);
  const refetch = () => Promise.all([summaryQuery.refetch(), referralsQuery.refetch()]);

  return (
    <Screen title={TITLE} footer={<Button label="Share invite" icon={Share2} onPress={shareInvite} />}>
      <QueryList
        query={{ ...referralsQuery, refetch }}
        renderItem={renderReferral}
        header={
          <>
            {route.params?.referralCode && (
              <Banner message="Invite links are for people new to Ojaiki. Here is yours to share." />
            )}
            <InviteHeader summary={summaryQuery.data} />
            <Text variant="section" role="heading">
              Your friends
            </Text>
          </>
        }
        emptyState={
          <RowGroup>
            <ListRow
              icon={Users}
              tint="violet"
              title="Invite your first friend"
              subtitle="They appear here once they sign up with your code."
              onPress={shareInvite}
            />
          </RowGroup>
        }
      />
    </Screen>
  );
}
