import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryContent } from '../../components';
import { TableSkeleton } from '../../components/market/TableSkeleton';
import { useBookQuery } from '../../hooks/useMarketData';

/** Renders `children(book)` with the live book of `symbol`, or its loading, error or empty state. */
export function BookContent({ symbol, children }) {
  const { t } = useTranslation();
  const query = useBookQuery(symbol);
  return (
    <QueryContent query={query} skeleton={<TableSkeleton />} isCompact>
      {(book) =>
        book.bids.length + book.asks.length > 0 ? (
          children(book)
        ) : (
          <EmptyState icon={BookOpen} tone="neutral" title={t('chart.book.empty')} isCompact />
        )
      }
    </QueryContent>
  );
}
