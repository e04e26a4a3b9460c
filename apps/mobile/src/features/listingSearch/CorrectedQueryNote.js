import { Text } from '../../components/ui';

/** Says which words the server searched for, when it corrected a typo in the paged `query`. */
export function CorrectedQueryNote({ query }) {
  const correctedQuery = query.data?.pages[0].correctedQuery;
  if (!correctedQuery) return null;
  return (
    <Text variant="small" color="muted">
      Showing results for “{correctedQuery}”
    </Text>
  );
}
