// Each function takes closing prices, oldest first, and gives null where fewer than `period` exist.

const AVERAGE_LINES = [
  { period: 7, color: 'accent', textColor: 'accentText' },
  { period: 25, color: 'indicatorBlue', textColor: 'indicatorBlue' },
  { period: 99, color: 'indicatorViolet', textColor: 'indicatorViolet' },
];
const BOLLINGER_PERIOD = 20;
const BOLLINGER_DEVIATION_COUNT = 2;

export function calculateMovingAverage(prices, period) {
  let sum = 0;
  return prices.map((price, index) => {
    sum += price - (prices[index - period] ?? 0);
    return index >= period - 1 ? sum / period : null;
  });
}

/** The first value is the simple average of the first `period` prices. */
export function calculateExponentialMovingAverage(prices, period) {
  const weight = 2 / (period + 1);
  let average = 0;
  return prices.map((price, index) => {
    average += index < period ? price / period : (price - average) * weight;
    return index >= period - 1 ? average : null;
  });
}

/** The bands lie `deviationCount` population standard deviations from the moving average. */
export function calculateBollingerBands(prices, period, deviationCount) {
  const middle = calculateMovingAverage(prices, period);
  const distances = middle.map((average, index) => {
    const windowPrices = average === null ? [] : prices.slice(index - period + 1, index + 1);
    const squareSum = windowPrices.reduce((sum, price) => sum + (price - average) ** 2, 0);
    return deviationCount * Math.sqrt(squareSum / period);
  });
  const createBand = (sign) =>
    middle.map((average, index) => (average === null ? null : average + sign * distances[index]));
  return { middle, upper: createBand(1), lower: createBand(-1) };
}

const createAverageLines = (name, calculateAverage) => (prices) =>
  AVERAGE_LINES.map((line) => ({ ...line, name, values: calculateAverage(prices, line.period) }));

function createBollingerLines(prices) {
  const bands = calculateBollingerBands(prices, BOLLINGER_PERIOD, BOLLINGER_DEVIATION_COUNT);
  const [middleLine, bandLine] = AVERAGE_LINES;
  return [
    { ...middleLine, name: 'middleBand', period: BOLLINGER_PERIOD, values: bands.middle },
    { ...bandLine, name: 'upperBand', period: BOLLINGER_PERIOD, values: bands.upper },
    { ...bandLine, name: 'lowerBand', period: BOLLINGER_PERIOD, values: bands.lower },
  ];
}

// `lookbackCount` is the number of older candles that a value depends on. For EMA(99), candles
// beyond 800 have a combined weight below 1e-6.
export const INDICATORS = {
  MA: { lookbackCount: 98, createLines: createAverageLines('MA', calculateMovingAverage) },
  EMA: {
    lookbackCount: 800,
    createLines: createAverageLines('EMA', calculateExponentialMovingAverage),
  },
  BOLL: { lookbackCount: BOLLINGER_PERIOD - 1, createLines: createBollingerLines },
  none: { lookbackCount: 0, createLines: () => [] },
};

/**
 * Returns the lines of `indicator`, whose `values` parallel `candles.slice(startIndex, endIndex)`.
 * `candles` is newest first. The cost does not grow with the loaded history.
 */
export function calculateIndicatorLines(indicator, candles, startIndex, endIndex) {
  const { lookbackCount, createLines } = INDICATORS[indicator];
  const prices = candles
    .slice(startIndex, endIndex + lookbackCount)
    .map((candle) => Number(candle.close))
    .reverse();
  return createLines(prices).map((line) => ({
    ...line,
    values: line.values.slice(startIndex - endIndex).reverse(),
  }));
}
