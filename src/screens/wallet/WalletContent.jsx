import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import { EmptyState, IconButton, PagedList, SearchField, TextTabs } from '../../components';
import { useBalancesQuery } from '../../hooks/useBalance';
import { ROUTES } from '../../navigation/routeNames';
import { GUTTER } from '../../theme';
import { PendingTransferCards } from '../transfers/PendingTransferCards';
import { FundingActions } from './FundingActions';
import { AssetFilter, CategoryFilter } from './history/HistoryFilters';
import { useHistoryList } from './history/useHistoryList';
import { HoldingRow } from './HoldingRow';
import { PortfolioSummary } from './PortfolioSummary';
import { useHoldings } from './useHoldings';

const SECTIONS = ['assets', 'history'];

const renderHolding = ({ item }) => <HoldingRow holding={item} />;

function Overview({ balancesQuery: { currentData, isError } }) {
  const isEmpty = currentData?.items.length === 0;
  // The list shows this failure, and its Retry reloads the summary too.
  const hasFailed = isError && !currentData;
  return (
    <View style={styles.overview}>
      <PortfolioSummary hasDetails={!isEmpty && !hasFailed} />
      {!isEmpty && <FundingActions />}
      <PendingTransferCards />
    </View>
  );
}

function NoHoldings({ isSearching }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return isSearching ? (
    <EmptyState icon={SearchX} title={t('wallet.assetList.noMatches')} isCompact />
  ) : (
    <EmptyState
      icon={Wallet}
      title={t('wallet.empty.title')}
      description={t('wallet.empty.description')}
      actionLabel={t('wallet.actions.deposit')}
      onAction={() => navigation.navigate(ROUTES.deposit, {})}
    />
  );
}

function StatementButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={FileDown}
      size={20}
      color="textMuted"
      label={t('wallet.statement.title')}
      onPress={() => navigation.navigate(ROUTES.statement)}
    />
  );
}

function SearchToggle({ isSearching, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isSearching ? X : Search}
      size={20}
      color="textMuted"
      label={isSearching ? t('wallet.closeSearch') : t('wallet.search')}
      onPress={onPress}
    />
  );
}

/** A trader's wallet: one list whose header is the overview and whose rows are holdings or history. */
export function WalletContent() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [section, setSection] = useState('assets');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const [asset, setAsset] = useState();
  const [category, setCategory] = useState();
  const isHistory = section === 'history';
  const isSearching = searchText !== null;

  const balancesQuery = useBalancesQuery();
  const balances = balancesQuery.currentData?.items;
  const holdings = useHoldings(balances, searchText ?? '');
  const historyList = useHistoryList(
    { asset, category },
    { isFiltered: Boolean(asset ?? category), skip: !isHistory },
  );
  const list = isHistory
    ? historyList
    : {
        query: { ...balancesQuery, items: holdings },
        renderItem: renderHolding,
        emptyState: <NoHoldings isSearching={isSearching} />,
      };

  function refreshWallet() {
    dispatch(api.util.invalidateTags(['Portfolio', 'Transfers']));
    return list.query.refetch();
  }

  function handleChangeSection(nextSection) {
    setSection(nextSection);
    setSearchText(null);
  }

  const searchToggle = (isSearching || balances?.length > 0) && (
    <SearchToggle
      isSearching={isSearching}
      onPress={() => setSearchText(isSearching ? null : '')}
    />
  );

  return (
    <PagedList
      {...list}
      query={{ ...list.query, refetch: refreshWallet }}
      ListHeaderComponent={
        <>
          {/* Without the overview, the search results stay above the keyboard. */}
          {!isSearching && <Overview balancesQuery={balancesQuery} />}
          <TextTabs
            options={SECTIONS.map((value) => ({ value, label: t(`wallet.sections.${value}`) }))}
            value={section}
            onChange={handleChangeSection}
            accessory={isHistory ? <StatementButton /> : searchToggle}
          />
          {isSearching && (
            <SearchField
              autoFocus
              placeholder={t('wallet.assetList.search')}
              onSearch={setSearchText}
              style={styles.controls}
            />
          )}
          {isHistory && (
            <View style={[styles.controls, styles.filters]}>
              <AssetFilter value={asset} onChange={setAsset} />
              <CategoryFilter value={category} onChange={setCategory} />
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: 14, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 6 },
  controls: { marginHorizontal: GUTTER, marginTop: 12, marginBottom: 2 },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
