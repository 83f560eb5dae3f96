import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { selectMarkets } from '../../store/catalogSlice';
import { selectFavouriteSymbols } from '../../store/favouritesSlice';
import { createStylesHook, GUTTER } from '../../theme';
import { searchMarkets } from '../../utils/searchMarkets';
import { BottomSheet } from '../BottomSheet';
import { ChipGroup } from '../ChipGroup';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { FavouriteButton } from './FavouriteButton';
import { MarketRow } from './MarketRow';

function PairList({ kind, selectedSymbol, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const markets = useSelector(selectMarkets);
  const favouriteSymbols = useSelector(selectFavouriteSymbols);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');

  const listedMarkets = useMemo(() => {
    const isListed = (market) =>
      market.kind === kind && (filter === 'all' || favouriteSymbols.includes(market.symbol));
    return searchMarkets(markets.filter(isListed), searchText);
  }, [markets, kind, filter, favouriteSymbols, searchText]);

  const renderItem = ({ item: market }) => (
    <View style={[styles.item, market.symbol === selectedSymbol && styles.selectedItem]}>
      <MarketRow market={market} isStacked={isNarrow} style={styles.row} onPress={onSelect} />
      <FavouriteButton symbol={market.symbol} size={18} />
    </View>
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField placeholder={t('markets.search')} onSearch={setSearchText} />
        <ChipGroup
          label={t('markets.filter')}
          options={[
            { value: 'all', label: t('markets.filters.all') },
            { value: 'favourites', label: t('markets.sections.favourites') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FlashList
        key={`${filter}:${searchText}`}
        data={listedMarkets}
        keyExtractor={(market) => market.symbol}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          searchText === '' ? (
            <EmptyState icon={Star} title={t('markets.empty.favourites')} isCompact />
          ) : (
            <EmptyState icon={Search} tone="neutral" title={t('markets.empty.search')} isCompact />
          )
        }
      />
    </>
  );
}

/** A searchable sheet that picks one market of `kind` ('spot' or 'futures') and closes. */
export function PairSheet({ isOpen, kind, selectedSymbol, onSelect, onClose }) {
  const { t } = useTranslation();

  function handleSelect(market) {
    onClose();
    onSelect(market);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t(`markets.pairSheet.${kind}`)}
      onClose={onClose}
      isFullHeight
    >
      <PairList kind={kind} selectedSymbol={selectedSymbol} onSelect={handleSelect} />
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 8 },
  item: { flexDirection: 'row', alignItems: 'center', paddingRight: 3 },
  selectedItem: { backgroundColor: colors.surface },
  row: { flex: 1, paddingRight: 0 },
}));
