import minBy from 'lodash/minBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText, Divider } from '../../components';
import { AreaLine } from '../../components/charts/AreaLine';
import { createLinearScale, getExtent } from '../../components/charts/chartGeometry';
import { PointReadout } from '../../components/charts/PointReadout';
import { TouchTracker } from '../../components/charts/TouchTracker';
import { accumulateBook, BOOK_SIDE_COLORS } from '../../components/order-book/bookLevels';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { GUTTER } from '../../theme';
import { formatMarketQty } from '../../utils/formatMarketQty';
import { UNKNOWN_VALUE } from '../../utils/numberFormatters';
import { BookContent } from './BookContent';

const PLOT_HEIGHT = 130;

/** Builds the step line of one side: the total rises at each level's price. */
const listStepCoordinates = (levels, getX, getY) =>
  levels.flatMap((level, index) => [
    [getX(level.price), getY(levels[index - 1]?.cumulativeQty ?? 0)],
    [getX(level.price), getY(level.cumulativeQty)],
  ]);

function DepthPlot({ market, book }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [width, handleLayout] = useLayoutWidth();
  const { bids, asks, maxCumulativeQty } = accumulateBook(book);
  const levels = [...bids, ...asks];
  const [minPrice, maxPrice] = getExtent(levels.map((level) => level.price));
  const getX = createLinearScale([minPrice, maxPrice], [1, width - 1]);
  const getY = createLinearScale([0, maxCumulativeQty], [PLOT_HEIGHT, 4]);

  const formatPrice = (price) => formatters.formatPrice(price, market);
  const formatTotal = (side, level) =>
    t(`chart.depth.total.${side}`, {
      qty: level ? formatMarketQty(formatters, level.cumulativeQty, market) : UNKNOWN_VALUE,
      asset: market.base,
    });
  const bidTotal = formatTotal('bid', bids.at(-1));
  const askTotal = formatTotal('ask', asks.at(-1));

  function renderReadout(touchX) {
    const level = minBy(levels, ({ price }) => Math.abs(getX(price) - touchX));
    return (
      <PointReadout
        x={getX(level.price)}
        y={getY(level.cumulativeQty)}
        chartWidth={width}
        color={BOOK_SIDE_COLORS[level.side].line}
        value={formatPrice(level.price)}
        caption={formatTotal(level.side, level)}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="caption" weight="medium" color="buy" isNumeric>
          {bidTotal}
        </AppText>
        <AppText variant="caption" weight="medium" color="sell" isNumeric>
          {askTotal}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('chart.depth.summary', {
          low: formatPrice(minPrice),
          high: formatPrice(maxPrice),
          bidTotal,
          askTotal,
        })}
        style={styles.plot}
        onLayout={handleLayout}
      >
        <Svg width={width} height={PLOT_HEIGHT}>
          {[bids, asks]
            .filter((sideLevels) => sideLevels.length > 0)
            .map((sideLevels) => (
              <AreaLine
                key={sideLevels[0].side}
                coordinates={listStepCoordinates(sideLevels, getX, getY)}
                baselineY={PLOT_HEIGHT}
                color={BOOK_SIDE_COLORS[sideLevels[0].side].line}
              />
            ))}
        </Svg>
        <TouchTracker renderReadout={renderReadout} />
      </View>
      <Divider />
      <View aria-hidden style={styles.labels}>
        {[minPrice, (minPrice + maxPrice) / 2, maxPrice].map((price, labelIndex) => (
          <AppText key={labelIndex} variant="micro" color="textMuted" isNumeric>
            {formatPrice(price)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** The cumulative quantity of each side of the book by price. */
export function DepthChart({ market }) {
  return (
    <BookContent symbol={market.symbol}>
      {(book) => <DepthPlot market={market} book={book} />}
    </BookContent>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: 4,
  },
  plot: { height: PLOT_HEIGHT },
});
