import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components';
import { CoinIcon } from '../../components/CoinIcon';
import { FlashingPrice } from '../../components/market/FlashingPrice';
import { MarketSparkline } from '../../components/market/MarketSparkline';
import { useFormatters } from '../../hooks/useFormatters';
import { useTicker } from '../../hooks/useMarketData';
import { GUTTER } from '../../theme';
import { getSignColor } from '../../utils/numberFormatters';

export const FEATURED_MARKET_COUNT = 3;

function FeaturedCard({ market, onPress }) {
  const { formatPercent } = useFormatters();
  const ticker = useTicker(market.symbol);
  return (
    <Card isOutlined style={styles.card} onPress={() => onPress(market)}>
      <View style={styles.title}>
        <CoinIcon asset={market.base} size={16} />
        <AppText variant="caption" weight="semibold">
          {market.base}
        </AppText>
      </View>
      <FlashingPrice market={market} ticker={ticker} />
      <AppText variant="caption" weight="medium" color={getSignColor(ticker?.changePct)} isNumeric>
        {formatPercent(ticker?.changePct)}
      </AppText>
      <MarketSparkline
        symbol={market.symbol}
        changePct={ticker?.changePct}
        width={92}
        height={30}
        style={styles.sparkline}
      />
    </Card>
  );
}

/** Cards for the top spot markets. `markets` is in rank order. */
export const FeaturedMarkets = memo(function FeaturedMarkets({ markets, onPress }) {
  const featuredMarkets = markets
    .filter((market) => market.kind === 'spot' && market.status === 'open')
    .slice(0, FEATURED_MARKET_COUNT);
  return (
    <View style={styles.row}>
      {featuredMarkets.map((market) => (
        <FeaturedCard key={market.symbol} market={market} onPress={onPress} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
  card: { flex: 1, alignItems: 'flex-start', gap: 2, padding: 10, paddingBottom: 6 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 5, marginBottom: 4 },
  sparkline: { width: '100%', marginTop: 2 },
});
