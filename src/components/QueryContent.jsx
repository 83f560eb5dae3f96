import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

/** Renders `children(data)` once `query` has data, and its skeleton or error until then. */
export function QueryContent({ query, skeleton = <ListSkeleton />, isCompact, children }) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  return skeleton;
}
