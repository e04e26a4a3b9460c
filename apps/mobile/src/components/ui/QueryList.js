import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useIsOnline } from '../../api';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { Stack } from './Layout';
import { MessageState, QueryFailure } from './MessageState';
import { StaleDataBanner, useRefreshControl } from './queryState';
import { GroupLabel } from './Section';
import { Skeleton } from './Skeleton';

function buildEntries(items, getGroupTitle) {
  const titles = items.map((item) => getGroupTitle?.(item) ?? '');
  return items.map((item, index) => {
    const isFirst = titles[index] !== titles[index - 1];
    return { item, isFirst, isLast: titles[index] !== titles[index + 1], title: isFirst ? titles[index] : '' };
  });
}

function getEntryKey(entry) {
  return entry.item.id;
}

/**
 * The list of every screen, with all of its states. `query` comes from usePagedQuery.
 *
 * `layout` is 'grouped' (rows in one card, or one card per `getGroupTitle(item)`), 'cards' or 'grid'.
 * `renderItem(item)` should return a memoised component. `onClearFilters` is passed only while a filter is active,
 * and replaces `emptyState` with the no-matches state.
 */
export function QueryList({
  query,
  renderItem,
  layout = 'grouped',
  getGroupTitle,
  header,
  emptyState,
  onClearFilters,
}) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(query);
  const entries = useMemo(() => buildEntries(query.items, getGroupTitle), [query.items, getGroupTitle]);
  const hasBanner = query.data !== undefined && (!isOnline || query.isRefetchError);

  function renderEntry({ item: { item, title, isFirst, isLast }, index }) {
    if (layout === 'grid')
      return <View style={index % 2 ? styles.rightTile : styles.leftTile}>{renderItem(item)}</View>;
    const rowStyle = [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow];
    return (
      <View>
        {title ? <GroupLabel style={styles.groupTitle}>{title}</GroupLabel> : null}
        <View style={layout === 'cards' ? styles.card : rowStyle}>{renderItem(item)}</View>
      </View>
    );
  }

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      numColumns={layout === 'grid' ? 2 : 1}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={0.5}
      // The default would keep a newly created first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <Stack gap="md" style={header || hasBanner ? styles.header : null}>
          {hasBanner && <StaleDataBanner query={query} />}
          {header}
        </Stack>
      }
      ListEmptyComponent={<EmptyList {...{ query, layout, emptyState, onClearFilters }} hasHeader={Boolean(header)} />}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

function EmptyList({ query, layout, emptyState, onClearFilters, hasHeader }) {
  const styles = useStyles();
  const hasFailed = query.data === undefined && (query.isError || query.isPaused);
  if (query.data === undefined && !hasFailed) return <Skeleton layout={layout} />;
  const noRowsState = onClearFilters ? <NoMatches onClearFilters={onClearFilters} /> : emptyState;
  return <View style={!hasHeader && styles.loneState}>{hasFailed ? <QueryFailure query={query} /> : noRowsState}</View>;
}

function NoMatches({ onClearFilters }) {
  return (
    <MessageState
      icon={SearchX}
      tint="neutral"
      title="No matches"
      message="Nothing fits what you chose."
      action={{ label: 'Clear filters', onPress: onClearFilters }}
    />
  );
}

function NextPageStatus({ query }) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
  if (!query.isFetchNextPageError) return null;
  return <Button variant="link" label="Couldn’t load more. Retry" onPress={() => query.fetchNextPage()} />;
}

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.huge },
  header: { paddingBottom: spacing.md },
  loneState: { paddingTop: '22%' },
  groupTitle: { marginBottom: spacing.sm },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card, marginBottom: spacing.lg },
  card: { paddingBottom: spacing.md },
  leftTile: { flex: 1, paddingRight: spacing.sm, paddingBottom: spacing.lg },
  rightTile: { flex: 1, paddingLeft: spacing.sm, paddingBottom: spacing.lg },
}));
