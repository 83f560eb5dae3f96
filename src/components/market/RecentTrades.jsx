import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useTrades } from '../../hooks/useMarketData';
import { GUTTER } from '../../theme';
import { formatMarketQty } from '../../utils/formatMarketQty';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { QueryContent } from '../QueryContent';
import { TableSkeleton } from './TableSkeleton';

const ARROWS_BY_SIDE = { buy: '↑', sell: '↓' };

const TradeRow = memo(function TradeRow({ trade, market }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const time = formatters.formatTime(trade.createdAt, { hasSeconds: true });
  const price = formatters.formatPrice(trade.price, market);
  const qty = formatMarketQty(formatters, trade.qty, market);
  return (
    <View
      accessible
      role="listitem"
      aria-label={t(`markets.trades.row.${trade.side}`, { time, price, qty, asset: market.base })}
      style={styles.row}
    >
      <AppText variant="caption" color="textMuted" isNumeric style={styles.time}>
        {time}
      </AppText>
      <AppText variant="caption" weight="medium" color={trade.side} isNumeric style={styles.figure}>
        {price} {ARROWS_BY_SIDE[trade.side]}
      </AppText>
      <AppText variant="caption" weight="medium" isNumeric style={styles.figure}>
        {qty}
      </AppText>
    </View>
  );
});

/** The newest `rowCount` trades of a market, as plain rows for an enclosing ScrollView. */
export const RecentTrades = memo(function RecentTrades({ market, rowCount = 20 }) {
  const { t } = useTranslation();
  const query = useTrades(market.symbol);

  function renderTrades(trades) {
    if (trades.length === 0) {
      return (
        <EmptyState
          icon={ArrowLeftRight}
          tone="neutral"
          title={t('markets.trades.empty')}
          isCompact
        />
      );
    }
    return (
      <View role="list" aria-label={t('markets.trades.title')}>
        {trades.slice(0, rowCount).map((trade) => (
          <TradeRow key={trade.id} trade={trade} market={market} />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="micro" color="textMuted" style={styles.time}>
          {t('markets.columns.time')}
        </AppText>
        <AppText variant="micro" color="textMuted" style={styles.figure}>
          {t('markets.columns.priceIn', { asset: market.quote })}
        </AppText>
        <AppText variant="micro" color="textMuted" style={styles.figure}>
          {t('markets.columns.amountIn', { asset: market.base })}
        </AppText>
      </View>
      <QueryContent query={query} skeleton={<TableSkeleton />} isCompact>
        {renderTrades}
      </QueryContent>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 25, paddingHorizontal: GUTTER },
  time: { flex: 2 },
  figure: { flex: 3, textAlign: 'right' },
});
