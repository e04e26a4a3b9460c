import { Button, QueryFailure, Section, Skeleton } from '../../../components/ui';
import { ProfileCard, useProfilesQuery } from '../../directory';
import { JobCard, useJobsQuery } from '../../jobs';

export function MemberServices({ userId }) {
  return (
    <ListingSection title="Services" query={useProfilesQuery({ ownerId: userId })}>
      {(profile) => <ProfileCard key={profile.id} profile={profile} />}
    </ListingSection>
  );
}

export function MemberJobs({ userId }) {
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
