import { useSelector } from 'react-redux';
import { EmptyState, ListSkeleton, QueryContent } from '../../components';
import { VisitorState } from '../../components/VisitorState';
import { selectIsSignedIn } from '../../store/sessionSlice';

/** Renders `children(query.items)` below an order form, or a compact visitor, loading or empty state. */
export function ActivityContent({ query, icon, emptyTitle, visitorTitle, children }) {
  const isSignedIn = useSelector(selectIsSignedIn);
  if (!isSignedIn) {
    return <VisitorState isCompact icon={icon} title={visitorTitle} />;
  }
  return (
    <QueryContent query={query} isCompact skeleton={<ListSkeleton rowCount={2} hasIcons={false} />}>
      {() =>
        query.items.length > 0 ? (
          children(query.items)
        ) : (
          <EmptyState isCompact icon={icon} tone="neutral" title={emptyTitle} />
        )
      }
    </QueryContent>
  );
}
