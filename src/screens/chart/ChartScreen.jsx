import { useNavigation, useRoute } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  BackButton,
  Badge,
  Button,
  EmptyState,
  QueryContent,
  Screen,
  TextTabs,
} from '../../components';
import { FavouriteButton } from '../../components/market/FavouriteButton';
import { PairSelector } from '../../components/market/PairSelector';
import { RecentTrades } from '../../components/market/RecentTrades';
import { useMarket, useMarkets } from '../../hooks/useCatalog';
import { useOpenMarket } from '../../hooks/useOpenMarket';
import { GUTTER, HEIGHTS } from '../../theme';
import { CandlePanel } from './CandlePanel';
import { ChartToolbar } from './ChartToolbar';
import { DepthChart } from './DepthChart';
import { GroupedBook } from './GroupedBook';
import { MarketStatistics } from './MarketStatistics';

const PANELS = { trades: RecentTrades, book: GroupedBook, depth: DepthChart };
const ORDER_SIDES = ['buy', 'sell'];

function ChartHeader({ market }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <BackButton />
      {market && (
        <>
          <View style={styles.pair}>
            <PairSelector
              market={market}
              variant="headline"
              onSelect={({ symbol }) => navigation.setParams({ symbol })}
            />
            {market.status === 'halted' && <Badge label={t('markets.halted')} tone="accent" />}
          </View>
          <FavouriteButton symbol={market.symbol} />
        </>
      )}
    </View>
  );
}

function MarketActivity({ market }) {
  const { t } = useTranslation();
  const [panelName, setPanelName] = useState('trades');
  const Panel = PANELS[panelName];
  return (
    <>
      <TextTabs
        options={Object.keys(PANELS).map((value) => ({ value, label: t(`chart.panels.${value}`) }))}
        value={panelName}
        onChange={setPanelName}
      />
      <Panel key={market.symbol} market={market} />
    </>
  );
}

function TradeButtons({ market }) {
  const { t } = useTranslation();
  const openMarket = useOpenMarket();
  return (
    <View style={styles.footer}>
      {ORDER_SIDES.map((side) => (
        <Button
          key={side}
          label={t(`chart.actions.${market.kind}.${side}`)}
          variant={side}
          style={styles.button}
          onPress={() => openMarket(market, { side })}
        />
      ))}
    </View>
  );
}

export function ChartScreen() {
  const { t } = useTranslation();
  const marketsQuery = useMarkets();
  const market = useMarket(useRoute().params.symbol);

  // On iOS the default back swipe starts within 50 points of the edge, and would take the chart's pan.
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ gestureResponseDistance: GUTTER });
  }, [navigation]);

  return (
    <Screen>
      <ChartHeader market={market} />
      {market ? (
        <>
          <ScrollView>
            <MarketStatistics market={market} />
            <ChartToolbar />
            <CandlePanel market={market} />
            <MarketActivity market={market} />
          </ScrollView>
          <TradeButtons market={market} />
        </>
      ) : (
        <QueryContent query={marketsQuery}>
          {() => <EmptyState icon={ChartCandlestick} tone="neutral" title={t('chart.unlisted')} />}
        </QueryContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEIGHTS.header,
    paddingHorizontal: 5,
  },
  pair: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 2 },
  footer: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 8 },
  button: { flex: 1 },
});
