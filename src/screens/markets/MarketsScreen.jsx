import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api } from '../../api';
import { ChipGroup, QueryContent, Screen, TextTabs } from '../../components';
import { MarketRow } from '../../components/market/MarketRow';
import { useMarkets } from '../../hooks/useCatalog';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOpenMarket } from '../../hooks/useOpenMarket';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { GUTTER } from '../../theme';
import { EmptyMarketList } from './EmptyMarketList';
import { FeaturedMarkets } from './FeaturedMarkets';
import { FILTERS, SECTIONS } from './listMarkets';
import { FeaturedMarketsSkeleton, MarketRowsSkeleton } from './MarketsSkeleton';
import { MarketsTopBar } from './MarketsTopBar';
import { SortHeader } from './SortHeader';
import { useMarketList } from './useMarketList';

const SPARKLINE_MAX_AGE_SECONDS = 300;

// FlashList's default would scroll after a row that changes its rank.
const SCROLL_ANCHORING = { disabled: true };

const getMarketKey = (market) => market.symbol;

function ListHeader({ marketsQuery, list, onOpenMarket }) {
  const { t } = useTranslation();
  const { currentData: markets, isFetching } = marketsQuery;
  return (
    <>
      {!markets && isFetching && <FeaturedMarketsSkeleton />}
      {markets && list.searchText === '' && (
        <FeaturedMarkets markets={markets} onPress={onOpenMarket} />
      )}
      <TextTabs
        options={SECTIONS.map((value) => ({ value, label: t(`markets.sections.${value}`) }))}
        value={list.section}
        onChange={list.setSection}
      />
      {markets && (
        <ChipGroup
          label={t('markets.filter')}
          options={Object.keys(FILTERS).map((value) => ({
            value,
            label: t(`markets.filters.${value}`),
          }))}
          value={list.filter}
          style={styles.filters}
          onChange={list.changeFilter}
        />
      )}
      {list.markets.length > 0 && <SortHeader sort={list.sort} onSort={list.sortByField} />}
    </>
  );
}

export function MarketsScreen() {
  const marketsQuery = useMarkets();
  const list = useMarketList();
  const openMarket = useOpenMarket();
  const hasSparklines = !useIsNarrowScreen();

  const sparklinesQuery = api.endpoints.listSparklines.useQuerySubscription(undefined, {
    skip: !useIsFocused(),
    pollingInterval: SPARKLINE_MAX_AGE_SECONDS * 1_000,
    refetchOnMountOrArgChange: SPARKLINE_MAX_AGE_SECONDS,
  });
  const refreshScreen = () => Promise.all([marketsQuery.refetch(), sparklinesQuery.refetch()]);
  const refreshControl = usePullToRefresh(refreshScreen);

  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [list.searchText]);

  const renderItem = useCallback(
    ({ item }) => <MarketRow market={item} hasSparkline={hasSparklines} onPress={openMarket} />,
    [hasSparklines, openMarket],
  );

  return (
    <Screen isTab>
      <MarketsTopBar onSearch={list.setSearchText} />
      <FlashList
        ref={listRef}
        data={list.markets}
        keyExtractor={getMarketKey}
        renderItem={renderItem}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <ListHeader marketsQuery={marketsQuery} list={list} onOpenMarket={openMarket} />
        }
        ListEmptyComponent={
          <QueryContent
            query={{ ...marketsQuery, refetch: refreshScreen }}
            skeleton={<MarketRowsSkeleton />}
          >
            {() => <EmptyMarketList list={list} />}
          </QueryContent>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER, paddingTop: 10 } });
