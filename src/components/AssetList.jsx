import { calculateAssetValue } from '@daric/trading-rules/valuation';
import { FlashList } from '@shopify/flash-list';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { useBalancesQuery } from '../hooks/useBalance';
import { useBalanceFormatters } from '../hooks/useBalanceFormatters';
import { useAssets } from '../hooks/useCatalog';
import { selectTickersBySymbol } from '../store/marketDataSlice';
import { GUTTER, HEIGHTS } from '../theme';
import { filterBySearchText, normalizeSearchText } from '../utils/searchText';
import { AppText } from './AppText';
import { CoinIcon } from './CoinIcon';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { QueryContent } from './QueryContent';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';

const SCROLL_ANCHORING = { disabled: true };

const getSymbol = (option) => option.symbol;

/** Lists the matching assets: an exact symbol match, then holdings by value, then the rest by rank. */
function useAssetOptions({ assets, searchText }) {
  const store = useStore();
  const balances = useBalancesQuery().currentData?.items;
  return useMemo(() => {
    // Prices are read without subscribing, so that a tick does not move rows under the finger.
    const tickersBySymbol = selectTickersBySymbol(store.getState());
    const balancesByAsset = keyBy(balances, 'asset');
    const options = filterBySearchText(assets, searchText, ({ symbol, name }) => [
      symbol,
      name,
    ]).map((asset) => ({ ...asset, available: balancesByAsset[asset.symbol]?.available }));
    return orderBy(
      options,
      [
        ({ symbol }) => normalizeSearchText(symbol) === normalizeSearchText(searchText),
        ({ available }) => available !== undefined,
        ({ symbol, available = 0 }) =>
          calculateAssetValue(symbol, available, tickersBySymbol)?.toNumber() ?? 0,
        'rank',
      ],
      ['desc', 'desc', 'desc', 'asc'],
    );
  }, [assets, balances, searchText, store]);
}

function AssetOptionRow({ option, isSelected, onSelect }) {
  const { formatQty } = useBalanceFormatters();
  return (
    <Touchable style={styles.row} onPress={() => onSelect(option.symbol)}>
      <CoinIcon asset={option.symbol} size={34} />
      <View style={styles.fill}>
        <AppText variant="label">{option.symbol}</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {option.name}
        </AppText>
      </View>
      {option.available !== undefined && (
        <AppText weight="medium" isNumeric>
          {formatQty(option.available, option.symbol)}
        </AppText>
      )}
      {isSelected && <Icon icon={Check} color="accentText" />}
    </Touchable>
  );
}

function AssetOptions({ value, onSelect, ...optionProps }) {
  const { t } = useTranslation();
  const options = useAssetOptions(optionProps);
  if (options.length === 0) {
    return <EmptyState icon={SearchX} title={t('wallet.assetList.noMatches')} isCompact />;
  }
  return (
    <FlashList
      data={options}
      keyExtractor={getSymbol}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      renderItem={({ item }) => (
        <AssetOptionRow option={item} isSelected={item.symbol === value} onSelect={onSelect} />
      )}
    />
  );
}

/** A searchable list of assets, holdings first. `value` and the argument of `onSelect` are symbols. */
export function AssetList(optionProps) {
  const { t } = useTranslation();
  const assetsQuery = useAssets();
  const [searchText, setSearchText] = useState('');
  return (
    <View style={styles.fill}>
      <SearchField
        placeholder={t('wallet.assetList.search')}
        onSearch={setSearchText}
        style={styles.search}
      />
      <QueryContent query={assetsQuery}>
        {(assets) => <AssetOptions assets={assets} searchText={searchText} {...optionProps} />}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { marginHorizontal: GUTTER, marginBottom: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: HEIGHTS.listRow,
    paddingHorizontal: GUTTER,
  },
});
