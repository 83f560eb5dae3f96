import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { ErrorState } from './ErrorState';
import { QueryContent } from './QueryContent';
import { ListSkeleton } from './Skeleton';

const getItemId = (item) => item.id;

// FlashList's default keeps the visible rows still, which hides a row inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) {
    return <ListSkeleton rowCount={1} hasIcons={false} />;
  }
  return query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={query.fetchNextPage} isCompact />
  ) : null;
}

/**
 * A virtualized list with paging, pull to refresh, and loading, empty and error states.
 * @param {object} props.query The result of a hook from `createPagedQueryHook`.
 */
export function PagedList({ query, emptyState, skeleton, ...listProps }) {
  const refreshControl = usePullToRefresh(query.refetch);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={query.items}
      keyExtractor={getItemId}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
