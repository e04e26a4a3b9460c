import { CloudOff, SearchX } from 'lucide-react';

import { getErrorMessage } from '../api/errors';
import { Button, EmptyState } from './ui';

export function QueryError({ query }) {
  if (query.error.response?.status === 404) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="This is no longer here"
        description="A colleague may have decided it already, or the link is wrong."
      />
    );
  }
  return (
    <EmptyState
      role="alert"
      icon={CloudOff}
      tone="rose"
      title="We couldn’t load this"
      description={getErrorMessage(query.error)}
      action={
        <Button isBusy={query.isFetching} onClick={() => query.refetch()}>
          Try again
        </Button>
      }
    />
  );
}
