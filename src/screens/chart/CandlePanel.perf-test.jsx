import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  BTC_SPOT,
  createCandles,
  createList,
  createMarketState,
  createTrade,
  MARKET_ROUTES,
} from '../../../test/marketFixtures';
import { advanceTime, measureScreen, printDurationRatio } from '../../../test/measureScreen';
import { preferencesSlice } from '../../store/preferencesSlice';
import { CandlePanel } from './CandlePanel';

const STEP_COUNT = 10;
const PAN_STEP_DISTANCE = 21;

/** Draws the chart, then redraws it for STEP_COUNT live trades and STEP_COUNT pan steps. */
async function drawAndPanChart({ socket }) {
  fireEvent(screen.getByTestId('candle-panel'), 'layout', {
    nativeEvent: { layout: { width: 390 } },
  });
  const pan = createGestureController('candle-pan');
  act(() => {
    pan.begin();
    pan.activate();
  });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    socket.sendFrame({
      t: 'trade',
      ...createTrade({ id: String(step), price: String(64_000 + step) }),
    });
    await advanceTime(250);
    pan.update({ translationX: step * PAN_STEP_DISTANCE });
    await advanceTime(50);
  }
}

const measureChart = (candleCount, chartIndicator) =>
  measureScreen(<CandlePanel market={BTC_SPOT} />, {
    isSignedIn: false,
    preloadedState: {
      ...createMarketState(),
      preferences: { ...preferencesSlice.getInitialState(), chartIndicator },
    },
    routes: {
      ...MARKET_ROUTES,
      'GET /markets/BTC-USDT/candles': createList(createCandles({ candleCount }).reverse()),
    },
    scenario: drawAndPanChart,
  });

test.each(['MA', 'EMA'])(
  'the chart with %s and 10,000 candles against 200',
  async (indicator) => {
    const baseline = await measureChart(200, indicator);
    const result = await measureChart(10_000, indicator);
    printDurationRatio(
      `Chart render with ${indicator}, 10,000 candles against 200 (target 1.5x)`,
      result,
      baseline,
    );
    expect(result.scenarioCommitCount).toBeGreaterThanOrEqual(2 * STEP_COUNT);
  },
  300_000,
);
