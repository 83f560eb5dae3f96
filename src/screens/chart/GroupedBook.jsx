import { Decimal, getMax } from '@daric/trading-rules/decimal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ChipGroup } from '../../components';
import { accumulateBook, groupBook } from '../../components/order-book/bookLevels';
import { BookSide } from '../../components/order-book/BookSide';
import { useFormatters } from '../../hooks/useFormatters';
import { BOOK_DEPTH } from '../../hooks/useMarketData';
import { GUTTER } from '../../theme';
import { BookContent } from './BookContent';

const ROW_COUNT = 15;
const TICK_MULTIPLES = [1, 10, 100, 1000];

// A coarser grouping would merge the whole visible book into one or two rows.
const MAX_INCREMENT_TO_PRICE_RATIO = 0.005;

function listIncrements(market, book) {
  const [bestPrice] = book.bids[0] ?? book.asks[0];
  const maxIncrement = getMax(
    Decimal(bestPrice).times(MAX_INCREMENT_TO_PRICE_RATIO),
    market.tickSize,
  );
  return TICK_MULTIPLES.map((multiple) =>
    Decimal(market.tickSize).times(multiple).toString(),
  ).filter((increment) => maxIncrement.gte(increment));
}

function BookColumn({ market, side, ...sideProps }) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <View style={[styles.columnHeader, styles[`${side}Row`]]}>
        <AppText variant="micro" color="textMuted">
          {t(`chart.book.sides.${side}`)}
        </AppText>
        <AppText variant="micro" color="textMuted">
          {t('markets.columns.amountIn', { asset: market.base })}
        </AppText>
      </View>
      <BookSide market={market} side={side} rowStyle={styles[`${side}Row`]} {...sideProps} />
    </View>
  );
}

function BookTable({ market, book }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [increment, setIncrement] = useState(market.tickSize);
  const { bids, asks, maxCumulativeQty } = accumulateBook(
    groupBook(book, increment, BOOK_DEPTH),
    ROW_COUNT,
  );
  const columnProps = { market, maxCumulativeQty, rowCount: Math.max(bids.length, asks.length, 1) };

  return (
    <View style={styles.table}>
      <View style={styles.grouping}>
        <AppText variant="caption" color="textMuted">
          {t('chart.book.grouping')}
        </AppText>
        <ChipGroup
          label={t('chart.book.grouping')}
          options={listIncrements(market, book).map((value) => ({
            value,
            label: formatNumber(value),
          }))}
          value={increment}
          onChange={setIncrement}
        />
      </View>
      <View style={styles.columns}>
        <BookColumn side="bid" levels={bids} {...columnProps} />
        <BookColumn side="ask" levels={asks} areBarsLeftAligned {...columnProps} />
      </View>
    </View>
  );
}

/** Bids and asks side by side, grouped by a price increment that the user picks. */
export function GroupedBook({ market }) {
  return (
    <BookContent symbol={market.symbol}>
      {(book) => <BookTable market={market} book={book} />}
    </BookContent>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  grouping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  columnHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bidRow: { minHeight: 25, paddingRight: 8 },
  askRow: { minHeight: 25, paddingLeft: 8 },
});
