import { getSpotSymbol } from '@daric/trading-rules/valuation';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { api } from '../../../api';
import { AppText, PagedList, Screen, ScreenHeader } from '../../../components';
import { useAsset, useMarket } from '../../../hooks/useCatalog';
import { GUTTER } from '../../../theme';
import { FundingActions } from '../FundingActions';
import { CategoryFilter } from '../history/HistoryFilters';
import { useHistoryList } from '../history/useHistoryList';
import { AssetBalance } from './AssetBalance';
import { MarketLink } from './MarketLink';

export function AssetDetailScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { asset } = useRoute().params;
  const name = useAsset(asset)?.name;
  const market = useMarket(getSpotSymbol(asset));
  const [category, setCategory] = useState();
  const historyList = useHistoryList({ asset, category }, { isFiltered: Boolean(category) });

  function refreshAsset() {
    dispatch(api.util.invalidateTags(['Balances']));
    return historyList.query.refetch();
  }

  return (
    <Screen>
      <ScreenHeader title={name ?? asset} />
      <PagedList
        {...historyList}
        query={{ ...historyList.query, refetch: refreshAsset }}
        ListHeaderComponent={
          <View style={styles.header}>
            <AssetBalance asset={asset} />
            <FundingActions asset={asset} />
            {market && <MarketLink market={market} />}
            <View style={styles.historyTitle}>
              <AppText role="heading" variant="label">
                {t('wallet.sections.history')}
              </AppText>
              <CategoryFilter value={category} onChange={setCategory} />
            </View>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingHorizontal: GUTTER },
  historyTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 6,
  },
});
