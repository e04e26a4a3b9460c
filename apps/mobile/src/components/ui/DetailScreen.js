import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';

import { MessageState, QueryFailure } from './MessageState';
import { StaleDataBanner, useRefreshControl } from './queryState';
import { ScrollScreen } from './ScrollScreen';
import { Skeleton } from './Skeleton';

/** Whether `query` has data to show. A 404 overrides what the cache holds. */
export function hasQueryContent(query) {
  return query.data !== undefined && query.error?.status !== 404;
}

/** The screen for a query with no content: loading, failed, offline or no longer available. */
export function QueryFallbackScreen({ title, query }) {
  const navigation = useNavigation();

  function renderState() {
    if (query.error?.status !== 404) {
      return query.isError || query.isPaused ? <QueryFailure query={query} /> : <Skeleton layout="detail" />;
    }
    return (
      <MessageState
        icon={SearchX}
        tint="neutral"
        title="No longer available"
        message="It may have been closed or removed."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }

  return <ScrollScreen title={title}>{renderState()}</ScrollScreen>;
}

/** A screen for one resource, with all of its states. `children` and the render props receive `query.data`. */
export function DetailScreen({ title, query, renderActions, renderFooter, children }) {
  const refreshControl = useRefreshControl(query);
  if (!hasQueryContent(query)) return <QueryFallbackScreen title={title} query={query} />;
  return (
    <ScrollScreen
      title={title}
      actions={renderActions?.(query.data)}
      footer={renderFooter?.(query.data)}
      refreshControl={refreshControl}
    >
      <StaleDataBanner query={query} />
      {children(query.data)}
    </ScrollScreen>
  );
}
