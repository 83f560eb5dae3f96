import { ticks } from 'd3-array';
import { createLinearScale, getExtent } from '../../../components/charts/chartGeometry';
import { calculateIndicatorLines } from './indicators';

// From the top: the price pane, the volume pane, the time axis.
export const PRICE_PANE_HEIGHT = 232;
export const VOLUME_PANE_HEIGHT = 36;
export const VOLUME_BASELINE_Y = PRICE_PANE_HEIGHT + 4 + VOLUME_PANE_HEIGHT;
export const CHART_HEIGHT = VOLUME_BASELINE_Y + 20;
export const TAG_HEIGHT = 18;

// Leaves room for a fill marker beyond the highest and the lowest candle.
const PRICE_PANE_INSET = 20;

// Keeps the axis step at or above the market's tick when the price is flat.
const MIN_PRICE_RANGE_IN_TICKS = 8;
const PRICE_TICK_COUNT = 4;
const TICK_LABEL_HALF_HEIGHT = 7;
const LABEL_CHARACTER_WIDTH = 6.8;

function createPriceAxis(prices, tickSize) {
  const [minPrice, maxPrice] = getExtent(prices);
  const padding = Math.max(0, MIN_PRICE_RANGE_IN_TICKS * tickSize - (maxPrice - minPrice)) / 2;
  const domain = [minPrice - padding, maxPrice + padding];
  const range = [PRICE_PANE_HEIGHT - PRICE_PANE_INSET, PRICE_PANE_INSET];
  const getPrice = createLinearScale(range, domain);
  const lowestLabelPrice = Math.max(0, getPrice(PRICE_PANE_HEIGHT - TICK_LABEL_HALF_HEIGHT));
  return {
    getY: createLinearScale(domain, range),
    getPrice,
    priceTicks: ticks(lowestLabelPrice, getPrice(TICK_LABEL_HALF_HEIGHT), PRICE_TICK_COUNT),
  };
}

/**
 * Computes what to draw for one viewport. It reads only the visible candles, an overscan on both
 * sides and the indicator's lookback. `candles` is newest first.
 * @param {{ firstIndex: number, candleWidth: number }} viewport `firstIndex` is the newest visible candle.
 */
export function createChartLayout({ candles, viewport, plotWidth, indicator, tickSize }) {
  const { candleWidth } = viewport;
  const firstIndex = Math.min(viewport.firstIndex, candles.length - 1);
  const visibleCount = Math.ceil(plotWidth / candleWidth) + 1;
  const overscanCount = Math.ceil(visibleCount / 2);
  const startIndex = Math.max(0, firstIndex - overscanCount);
  const endIndex = Math.min(candles.length, firstIndex + visibleCount + overscanCount);

  const drawnCandles = candles.slice(startIndex, endIndex);
  const indicatorLines = calculateIndicatorLines(indicator, candles, startIndex, endIndex);
  const sliceVisible = (items) =>
    items.slice(firstIndex - startIndex, firstIndex - startIndex + visibleCount);
  const visiblePrices = [
    ...sliceVisible(drawnCandles).flatMap((candle) => [candle.low, candle.high]),
    ...indicatorLines.flatMap((line) => sliceVisible(line.values)),
  ].filter((price) => price !== null);

  return {
    firstIndex,
    startIndex,
    endIndex,
    plotWidth,
    candleWidth,
    drawnCandles,
    indicatorLines,
    maxVolume: Math.max(...sliceVisible(drawnCandles).map((candle) => candle.volume)),
    ...createPriceAxis(visiblePrices, tickSize),
  };
}

export const isRisingCandle = (candle) => Number(candle.close) >= Number(candle.open);

export const estimateLabelWidth = (label) => label.length * LABEL_CHARACTER_WIDTH;

/** Returns the x of `layout.drawnCandles[index]` in the drawing, which includes the overscan. */
export const getCenterX = (layout, index) =>
  (layout.drawnCandles.length - index - 0.5) * layout.candleWidth;

/** Tells whether `label`, centred on `layout.drawnCandles[index]`, is visible in full. */
export function isLabelInsidePlot(
  { startIndex, firstIndex, candleWidth, plotWidth },
  index,
  label,
) {
  const distanceFromRight = (startIndex + index + 0.5 - firstIndex) * candleWidth;
  // The scroll offset exceeds `firstIndex` by up to one candle, which moves the label to the right.
  const rightMargin = distanceFromRight - candleWidth;
  const leftMargin = plotWidth - distanceFromRight;
  return Math.min(leftMargin, rightMargin) >= estimateLabelWidth(label) / 2;
}
