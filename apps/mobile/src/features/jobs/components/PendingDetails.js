import { Skeleton, Text } from '../../../components/ui';

/** The placeholder for the part of a detail screen that its cached list row lacks. */
export function PendingDetails({ query }) {
  if (query.isFetching) return <Skeleton layout="cards" />;
  return <Text color="muted">The full details will load when you’re back online.</Text>;
}
