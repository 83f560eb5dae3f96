import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { createPagedQueryHook } from '../../../api';
import { EmptyState } from '../../../components';
import { LedgerEntryRow } from './LedgerEntryRow';

const useLedgerEntryPages = createPagedQueryHook('listLedgerEntries');

const renderEntry = ({ item }) => <LedgerEntryRow entry={item} />;

/**
 * Returns the PagedList props for the ledger entries that match `filters`: `{ asset, category }`.
 * `isFiltered` tells whether the trader has set a filter that they can clear.
 */
export function useHistoryList(filters, { isFiltered, skip }) {
  const { t } = useTranslation();
  const query = useLedgerEntryPages(filters, { skip });
  return {
    query,
    renderItem: renderEntry,
    emptyState: (
      <EmptyState
        icon={ReceiptText}
        title={isFiltered ? t('wallet.history.noMatches') : t('wallet.history.empty')}
        description={isFiltered ? undefined : t('wallet.history.emptyDescription')}
        isCompact
      />
    ),
  };
}
