import { DetailScreen, Section } from '../../../components/ui';
import { NewListingCard, OwnListingCard } from '../components/OwnListingCard';
import { PROFILE_KINDS } from '../profileKinds';
import { useOwnProfilesQuery } from '../queries';

export function MyListingsScreen() {
  return (
    <DetailScreen title="My listings" query={useOwnProfilesQuery()}>
      {(profiles) =>
        Object.entries(PROFILE_KINDS).map(([kind, { label }]) => {
          const profile = profiles.find((candidate) => candidate.kind === kind);
          return (
            <Section key={kind} title={label}>
              {profile ? <OwnListingCard profile={profile} /> : <NewListingCard kind={kind} />}
            </Section>
          );
        })
      }
    </DetailScreen>
  );
}
