import takeWhile from 'lodash/takeWhile';
import { useLayoutEffect, useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import {
  LONG_PRESS_DURATION_MS,
  PAN_ACTIVE_OFFSET_X,
  PAN_FAIL_OFFSET_Y,
} from '../../../components/charts/TouchTracker';
import { ANIMATION_DURATION_MS } from '../../../theme';
import { PRICE_PANE_HEIGHT } from './chartLayout';

const MIN_CANDLE_WIDTH = 2.5;
const MAX_CANDLE_WIDTH = 28;
const INITIAL_VIEWPORT = { firstIndex: 0, candleWidth: 7 };

/** Calls the worklet `onShift` with the number of candles that were added before the newest one. */
function useIndexShift(candles, onShift) {
  const newestOpenTimeRef = useRef(candles[0].openTime);
  useLayoutEffect(() => {
    const addedCandles = takeWhile(candles, ({ openTime }) => openTime > newestOpenTimeRef.current);
    newestOpenTimeRef.current = candles[0].openTime;
    if (addedCandles.length > 0) {
      scheduleOnUI(onShift, addedCandles.length);
    }
  }, [candles, onShift]);
}

/**
 * Runs pan, pinch and the long-press crosshair on the UI thread. The shared values `scrollOffset`
 * (in candles from the newest), `candleWidth` and `crosshairPoint` change on every frame; React
 * receives `viewport` and `crosshair`, which are rounded.
 */
export function useChartViewport({ candles, plotWidth }) {
  const candleCount = candles.length;
  const scrollOffset = useSharedValue(INITIAL_VIEWPORT.firstIndex);
  const candleWidth = useSharedValue(INITIAL_VIEWPORT.candleWidth);
  const crosshairPoint = useSharedValue({ x: 0, y: 0 });
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const [crosshair, setCrosshair] = useState(null);

  useAnimatedReaction(
    () => ({
      firstIndex: Math.floor(scrollOffset.get()),
      candleWidth: Math.round(candleWidth.get() * 10) / 10,
    }),
    (next, previous) => {
      if (
        previous !== null &&
        (next.firstIndex !== previous.firstIndex || next.candleWidth !== previous.candleWidth)
      ) {
        scheduleOnRN(setViewport, next);
      }
    },
  );

  function getMaxOffset() {
    'worklet';
    return Math.max(0, candleCount - plotWidth / candleWidth.get());
  }

  function scrollBy(offsetChange) {
    'worklet';
    scrollOffset.set(clamp(scrollOffset.get() + offsetChange, 0, getMaxOffset()));
  }

  function moveCrosshair(event) {
    'worklet';
    const distanceFromRight = plotWidth - clamp(event.x, 0, plotWidth);
    const touchedIndex = Math.floor(scrollOffset.get() + distanceFromRight / candleWidth.get());
    const index = Math.min(touchedIndex, candleCount - 1);
    const x = plotWidth - (index + 0.5 - scrollOffset.get()) * candleWidth.get();
    const y = Math.round(clamp(event.y, 0, PRICE_PANE_HEIGHT));
    crosshairPoint.set({ x, y });
    scheduleOnRN(setCrosshair, { index, x, y });
  }

  // A view of the past stays on its candles, or on the oldest ones if a refetch has dropped them.
  useIndexShift(candles, (addedCount) => {
    'worklet';
    if (scrollOffset.get() >= 1) {
      scrollBy(addedCount);
    }
  });

  const panGesture = usePanGesture({
    testID: 'candle-pan',
    activeOffsetX: PAN_ACTIVE_OFFSET_X,
    failOffsetY: PAN_FAIL_OFFSET_Y,
    averageTouches: true,
    onBegin: () => cancelAnimation(scrollOffset),
    onUpdate: (event) => scrollBy(event.changeX / candleWidth.get()),
    onDeactivate: (event) => {
      const velocity = event.velocityX / candleWidth.get();
      scrollOffset.set(withDecay({ velocity, clamp: [0, getMaxOffset()] }));
    },
  });

  const pinchGesture = usePinchGesture({
    testID: 'candle-pinch',
    onUpdate: (event) => {
      const oldWidth = candleWidth.get();
      const newWidth = clamp(oldWidth * event.scaleChange, MIN_CANDLE_WIDTH, MAX_CANDLE_WIDTH);
      // The newest candle stays in view; in the past, the candle between the fingers stays still.
      const anchorDistance = scrollOffset.get() < 1 ? 0 : plotWidth - event.focalX;
      candleWidth.set(newWidth);
      scrollBy(anchorDistance / oldWidth - anchorDistance / newWidth);
    },
  });

  const crosshairGesture = usePanGesture({
    testID: 'candle-crosshair',
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    maxPointers: 1,
    onActivate: moveCrosshair,
    onUpdate: moveCrosshair,
    onDeactivate: () => scheduleOnRN(setCrosshair, null),
  });

  return {
    gesture: useCompetingGestures(
      crosshairGesture,
      useSimultaneousGestures(panGesture, pinchGesture),
    ),
    scrollOffset,
    candleWidth,
    crosshairPoint,
    viewport,
    crosshair,
    scrollToNewest: () => scrollOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS })),
  };
}
