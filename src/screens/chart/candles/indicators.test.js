import { BollingerBands, EMA, SMA } from 'technicalindicators';
import { createCandles } from '../../../../test/marketFixtures';
import {
  calculateBollingerBands,
  calculateExponentialMovingAverage,
  calculateIndicatorLines,
  calculateMovingAverage,
} from './indicators';

const candles = createCandles({ candleCount: 2_000 });
const prices = candles.map((candle) => Number(candle.close));

/** Returns the largest absolute difference between two series of equal length. */
function getMaxDifference(values, expectedValues) {
  expect(values).toHaveLength(expectedValues.length);
  return Math.max(...values.map((value, index) => Math.abs(value - expectedValues[index])));
}

test.each([7, 25, 99])('MA(%d) agrees with technicalindicators', (period) => {
  const values = calculateMovingAverage(prices, period).slice(period - 1);
  expect(getMaxDifference(values, SMA.calculate({ period, values: prices }))).toBeLessThan(1e-6);
});

test.each([7, 25, 99])('EMA(%d) agrees with technicalindicators', (period) => {
  const values = calculateExponentialMovingAverage(prices, period).slice(period - 1);
  expect(getMaxDifference(values, EMA.calculate({ period, values: prices }))).toBeLessThan(1e-6);
});

test.each(['upper', 'middle', 'lower'])(
  'the %s Bollinger Band agrees with technicalindicators',
  (band) => {
    const values = calculateBollingerBands(prices, 20, 2)[band].slice(19);
    const expectedValues = BollingerBands.calculate({ period: 20, stdDev: 2, values: prices }).map(
      (bands) => bands[band],
    );
    expect(getMaxDifference(values, expectedValues)).toBeLessThan(1e-6);
  },
);

test('an average has no value before its period is complete', () => {
  expect(calculateMovingAverage([1, 2, 3], 3)).toEqual([null, null, 2]);
});

test.each([
  ['MA', SMA],
  ['EMA', EMA],
])('%s(99) of a window equals that of the whole history', (indicator, referenceIndicator) => {
  const lines = calculateIndicatorLines(indicator, [...candles].reverse(), 100, 160);
  const expectedValues = referenceIndicator
    .calculate({ period: 99, values: prices })
    .reverse()
    .slice(100, 160);
  expect(getMaxDifference(lines.at(-1).values, expectedValues)).toBeLessThan(1e-3);
});
