import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../api';
import { useTheme } from '../../theme';
import { Banner, OfflineBanner } from './Banner';

/** Says why the cached data on screen may be out of date. */
export function StaleDataBanner({ query }) {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineBanner updatedAt={query.dataUpdatedAt} />;
  if (!query.isRefetchError) return null;
  const action = { label: 'Retry', onPress: () => query.refetch() };
  return <Banner tint="neutral" message="We couldn’t refresh this." action={action} />;
}

/** Returns a pull-to-refresh control, and refetches stale data when the user comes back to the screen. */
export function useRefreshControl(query) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryRef = useRef(query);

  useEffect(() => {
    queryRef.current = query;
  });
  useFocusEffect(
    useCallback(() => {
      const { isStale, isFetching, data, refetch } = queryRef.current;
      // A list scrolled past its first page keeps its position.
      if (isStale && !isFetching && !(data?.pages?.length > 1)) refetch();
    }, []),
  );

  async function refresh() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
