import PackageOpen from 'lucide-react-native/icons/package-open';

import {
  Avatar,
  Card,
  hasQueryContent,
  MessageState,
  QueryFallbackScreen,
  QueryList,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { openTab } from '../../../utils/openTab';
import { renderProductTile, useProductFeedQuery } from '../../market';
import { describeMember, MemberName, useMemberQuery } from '../../members';
import { SafetyMenu } from '../../safety';
import { MemberJobs, MemberServices } from '../components/ListingSections';

export function MemberProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const memberQuery = useMemberQuery(userId);
  const productsQuery = useProductFeedQuery({ ownerId: userId });
  if (!hasQueryContent(memberQuery)) return <QueryFallbackScreen title="Member" query={memberQuery} />;

  const member = memberQuery.data;
  const hasOtherListings = member.serviceProfileCount + member.jobCount > 0;
  return (
    <Screen
      title="Member"
      actions={
        <SafetyMenu targetType="user" targetId={userId} owner={member} onBlocked={() => navigation.popToTop()} />
      }
    >
      <QueryList
        query={productsQuery}
        layout="grid"
        renderItem={renderProductTile}
        header={
          <Stack gap="lg">
            <MemberHeader member={member} />
            {member.serviceProfileCount > 0 && <MemberServices userId={userId} />}
            {member.jobCount > 0 && <MemberJobs userId={userId} />}
            {productsQuery.items.length > 0 && <Section title="For sale" />}
          </Stack>
        }
        emptyState={
          hasOtherListings ? null : (
            <MessageState
              icon={PackageOpen}
              tint="neutral"
              title="No listings right now"
              message="Anything this member posts will show here."
              action={{ label: 'Browse the market', onPress: () => openTab(navigation, 'Market') }}
            />
          )
        }
      />
    </Screen>
  );
}

function MemberHeader({ member }) {
  return (
    <Card>
      <Stack gap="xs" align="center">
        <Avatar name={member.name} size={72} />
        <MemberName
          name={member.name}
          isVerified={member.isIdentityVerified}
          variant="heading"
          role="heading"
          align="center"
        />
        <Text variant="small" color="muted" align="center">
          {describeMember(member)}
        </Text>
      </Stack>
    </Card>
  );
}
