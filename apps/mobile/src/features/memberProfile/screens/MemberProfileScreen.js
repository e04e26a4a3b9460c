import PackageOpen from 'lucide-react-native/icons/package-open';

import {
  Avatar,
  Button,
  Card,
  hasQueryContent,
  MessageState,
  QueryFailure,
  QueryFallbackScreen,
  QueryList,
  Screen,
  Section,
  Skeleton,
  Stack,
  Text,
} from '../../../components/ui';
import { openTab } from '../../../utils/openTab';
import { ProfileCard, useProfilesQuery } from '../../directory';
import { JobCard, useJobsQuery } from '../../jobs';
import { renderProductTile, useProductFeedQuery } from '../../market';
import { describeMember, MemberName, useMemberQuery } from '../../members';
import { SafetyMenu } from '../../safety';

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

function MemberServices({ userId }) {
  return (
    <ListingSection title="Services" query={useProfilesQuery({ ownerId: userId })}>
      {(profile) => <ProfileCard key={profile.id} profile={profile} />}
    </ListingSection>
  );
}

function MemberJobs({ userId }) {
  return (
    <ListingSection title="Jobs and gigs" query={useJobsQuery({ ownerId: userId })}>
      {(job) => <JobCard key={job.id} job={job} />}
    </ListingSection>
  );
}

/** A short list above the product grid. `children` renders one item of the paged `query`. */
function ListingSection({ title, query, children }) {
  const fallback = query.isError || query.isPaused ? <QueryFailure query={query} /> : <Skeleton layout="cards" />;
  return (
    <Section title={title}>
      {query.data ? query.items.map(children) : fallback}
      {query.hasNextPage && (
        <Button label="Show more" variant="link" isBusy={query.isFetching} onPress={() => query.fetchNextPage()} />
      )}
    </Section>
  );
}
