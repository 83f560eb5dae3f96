import { countDecimalPlaces, Decimal } from '@daric/trading-rules/decimal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useTicker } from '../../hooks/useMarketData';
import { selectTrades } from '../../store/marketDataSlice';
import { GUTTER } from '../../theme';
import { getSignColor } from '../../utils/numberFormatters';

function Statistic({ label, value, align }) {
  return (
    <View accessible>
      <AppText variant="micro" color="textMuted" align={align}>
        {label}
      </AppText>
      <AppText variant="caption" weight="medium" align={align} isNumeric>
        {value}
      </AppText>
    </View>
  );
}

/** A trade arrives up to a second before its ticker. Taking the newer one agrees with the last candle. */
function useLastPrice(symbol, ticker) {
  const trade = useSelector((state) => selectTrades(state, symbol)?.[0]);
  return trade && trade.createdAt > ticker.updatedAt ? trade.price : ticker.lastPrice;
}

/** The last price with its 24 h change, range and volume. */
export function MarketStatistics({ market }) {
  const { t } = useTranslation();
  const { formatCompact, formatNumber, formatPercent, formatPrice } = useFormatters();
  const ticker = useTicker(market.symbol) ?? {};
  const lastPrice = useLastPrice(market.symbol, ticker);
  const change = ticker.openPrice && Decimal(lastPrice).minus(ticker.openPrice);

  return (
    <View style={styles.container}>
      <View>
        <AppText variant="display" isNumeric>
          {formatPrice(lastPrice, market)}
        </AppText>
        {change && (
          <AppText variant="footnote" weight="semibold" color={getSignColor(change)} isNumeric>
            {formatNumber(change, {
              decimals: countDecimalPlaces(market.tickSize),
              isSigned: true,
            })}{' '}
            ({formatPercent(change.times(100).div(ticker.openPrice))})
          </AppText>
        )}
        {market.kind === 'futures' && (
          <AppText variant="micro" color="textMuted" isNumeric>
            {t('markets.book.mark', { price: formatPrice(ticker.markPrice, market) })}
          </AppText>
        )}
      </View>
      <View style={styles.statistics}>
        <View style={styles.column}>
          <Statistic
            label={t('chart.statistics.high')}
            value={formatPrice(ticker.highPrice, market)}
          />
          <Statistic
            label={t('chart.statistics.low')}
            value={formatPrice(ticker.lowPrice, market)}
          />
        </View>
        <View style={styles.column}>
          <Statistic
            label={t('chart.statistics.volume', { asset: market.base })}
            value={formatCompact(ticker.lastPrice && ticker.volume)}
            align="right"
          />
          <Statistic
            label={t('chart.statistics.volume', { asset: market.quote })}
            value={formatCompact(ticker.lastPrice && ticker.quoteVolume)}
            align="right"
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 4,
  },
  statistics: { flexDirection: 'row', gap: 24 },
  column: { gap: 6 },
});
