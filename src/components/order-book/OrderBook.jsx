import { Decimal } from '@daric/trading-rules/decimal';
import range from 'lodash/range';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useBookQuery, useTicker } from '../../hooks/useMarketData';
import { hasLongPrices } from '../../utils/hasLongPrices';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { accumulateBook } from './bookLevels';
import { BookSide } from './BookSide';

const EMPTY_BOOK = { bids: [], asks: [] };
const DIRECTION_STYLES = {
  1: { color: 'buy', icon: ArrowUp },
  [-1]: { color: 'sell', icon: ArrowDown },
};

function LastPrice({ market, spread }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const ticker = useTicker(market.symbol);
  const direction = DIRECTION_STYLES[ticker?.priceDirection];
  const price = formatPrice(ticker?.lastPrice, market);
  return (
    <View style={styles.lastPrice}>
      <View style={styles.lastPriceRow}>
        <AppText
          variant={hasLongPrices(market) ? 'caption' : 'headline'}
          weight="bold"
          color={direction?.color}
          isNumeric
        >
          {price}
        </AppText>
        {direction && <Icon icon={direction.icon} size={14} color={direction.color} />}
      </View>
      <AppText variant="micro" color="textMuted" isNumeric>
        {market.kind === 'futures'
          ? t('markets.book.mark', { price: formatPrice(ticker?.markPrice, market) })
          : t('markets.book.spread', { spread: formatPrice(spread, market) })}
      </AppText>
    </View>
  );
}

function SideSkeleton({ rowCount }) {
  return (
    <Skeleton style={styles.skeleton}>
      {range(rowCount).map((rowIndex) => (
        <SkeletonBlock key={rowIndex} height={10} style={styles.skeletonRow} />
      ))}
    </Skeleton>
  );
}

/**
 * The book beside an order form: asks, the last price, bids. Its rows stretch to the available height.
 * @param {(level: { side: 'bid' | 'ask', price: string, qty: string, cumulativeQty: string }) => void} [props.onSelectLevel]
 */
export const OrderBook = memo(function OrderBook({
  market,
  levelCount = 10,
  onSelectLevel,
  style,
}) {
  const { t } = useTranslation();
  const { currentData: book, error } = useBookQuery(market.symbol);
  const { bids, asks, maxCumulativeQty } = accumulateBook(book ?? EMPTY_BOOK, levelCount);
  const spread = bids[0] && asks[0] && Decimal(asks[0].price).minus(bids[0].price);
  const Side = book || error ? BookSide : SideSkeleton;
  const rowStyle = useIsNarrowScreen() && hasLongPrices(market) && styles.stackedRow;
  const sideProps = { market, rowCount: levelCount, rowStyle, maxCumulativeQty, onSelectLevel };

  return (
    <View role="group" aria-label={t('markets.book.title')} style={style}>
      <View style={styles.header}>
        <AppText variant="micro" color="textMuted">
          {t('markets.columns.price')}
        </AppText>
        <AppText variant="micro" color="textMuted" align="right" style={styles.amountHeader}>
          {t('markets.columns.amountIn', { asset: market.base })}
        </AppText>
      </View>
      <Side side="ask" levels={asks} isBestLast {...sideProps} />
      <LastPrice market={market} spread={spread} />
      <Side side="bid" levels={bids} {...sideProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 4, paddingBottom: 3 },
  amountHeader: { flex: 1 },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  lastPrice: { paddingVertical: 3 },
  lastPriceRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  skeleton: { flexGrow: 1, justifyContent: 'space-around' },
  skeletonRow: { marginVertical: 3 },
});
