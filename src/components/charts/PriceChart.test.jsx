import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  BTC_SPOT,
  createList,
  createMarketState,
  MARKET_ROUTES,
} from '../../../test/marketFixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PriceChart } from './PriceChart';

const HOUR_MS = 3_600_000;

const createCandle = (ageHours, prices) => ({
  openTime: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
  ...prices,
});

async function renderChart() {
  const candles = [
    createCandle(2, { open: '63000', high: '63500', low: '62900', close: '63400' }),
    createCandle(30, { open: '50000', high: '50000', low: '50000', close: '50000' }),
  ];
  await renderWithProviders(<PriceChart market={BTC_SPOT} />, {
    routes: { ...MARKET_ROUTES, 'GET /markets/BTC-USDT/candles': createList(candles) },
    preloadedState: createMarketState(),
  });
  return screen.findByRole('img');
}

test('the line covers its range and ends at the live price', async () => {
  expect(await renderChart()).toHaveAccessibleName(
    'Price chart: from 63,000.0 to 64,000.0, low 62,900.0, high 64,000.0',
  );
});

test('a range without trades shows a notice instead of a line', async () => {
  await renderChart();
  await userEvent.press(screen.getByRole('radio', { name: '1h' }));
  expect(await screen.findByText('No trades in this period')).toBeOnTheScreen();
});

test('a touch shows the price of the nearest point', async () => {
  fireEvent(await renderChart(), 'layout', { nativeEvent: { layout: { width: 358 } } });
  const gesture = createGestureController('chart-touch');
  await act(async () => {
    gesture.begin();
    gesture.activate({ x: 20 });
  });
  expect(await screen.findByText('63,000.0')).toBeOnTheScreen();
});

test('the chart collapses', async () => {
  await renderChart();
  await userEvent.press(screen.getByLabelText('Hide the chart'));
  expect(screen.queryByRole('img')).not.toBeOnTheScreen();
});
