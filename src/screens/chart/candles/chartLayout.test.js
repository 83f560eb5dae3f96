import { createCandles } from '../../../../test/marketFixtures';
import { createChartLayout, isLabelInsidePlot } from './chartLayout';
import { listTimeTicks } from './timeTicks';

const createLayout = (candles) =>
  createChartLayout({
    candles,
    viewport: { firstIndex: 0, candleWidth: 7 },
    plotWidth: 320,
    indicator: 'none',
    tickSize: '0.1',
  });

test('price ticks are round numbers', () => {
  const { priceTicks } = createLayout([{ low: '62511.3', high: '64390.7', volume: '1' }]);
  expect(priceTicks).toEqual([62500, 63000, 63500, 64000, 64500]);
});

test('a flat price gets ticks on multiples of tickSize', () => {
  const { priceTicks } = createLayout([{ low: '100', high: '100', volume: '1' }]);
  expect(priceTicks).toEqual([99.6, 99.8, 100, 100.2, 100.4]);
});

test('the number of drawn candles does not grow with the loaded history', () => {
  const countDrawnCandles = (candleCount) =>
    createLayout(createCandles({ candleCount })).drawnCandles.length;
  expect(countDrawnCandles(10_000)).toBe(countDrawnCandles(200));
});

test('time ticks fall on round local hours', () => {
  const endMs = new Date(2025, 0, 1, 10, 0).getTime();
  const ticks = listTimeTicks(createCandles({ candleCount: 45, endMs }).reverse(), '15m', 7);
  expect(ticks.map(({ time }) => new Date(time).toTimeString().slice(0, 5))).toEqual([
    '09:00',
    '06:00',
    '03:00',
    '00:00',
  ]);
});

test.each([
  { position: 'at the right edge', index: 1, isInside: false },
  { position: 'in the middle', index: 20, isInside: true },
  { position: 'at the left edge', index: 44, isInside: false },
])('isLabelInsidePlot is $isInside for a label $position', ({ index, isInside }) => {
  const layout = createLayout(createCandles({ candleCount: 200 }));
  expect(isLabelInsidePlot(layout, index, '09:00')).toBe(isInside);
});

test('time ticks are at least labelWidth apart', () => {
  const candles = createCandles({ candleCount: 90 }).reverse();
  const [firstTick, secondTick] = listTimeTicks(candles, '15m', 7, 120);
  expect((secondTick.index - firstTick.index) * 7).toBeGreaterThanOrEqual(120);
});
