import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { createPagedQueryHook } from '../../../api';
import { EmptyState } from '../../../components';
import { LedgerEntryRow } from './LedgerEntryRow';

const useLedgerEntryPages = createPagedQueryHook('listLedgerEntries');

const renderEntry = ({ item }) => <LedgerEntryRow entry={item} />;

/** Returns the PagedList props for the ledger entries that match `filters`: `{ asset, category }`. */
export function useHistoryList(filters, queryOptions) {
  const { t } = useTranslation();
  const query = useLedgerEntryPages(filters, queryOptions);
  return {
    query,
    renderItem: renderEntry,
    emptyState: (
      <EmptyState
        icon={ReceiptText}
        title={filters.category ? t('wallet.history.noMatches') : t('wallet.history.empty')}
        description={filters.category ? undefined : t('wallet.history.emptyDescription')}
        isCompact
      />
    ),
  };
}
