import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

export const LONG_PRESS_DURATION_MS = 250;

/** Activates a pan on a horizontal drag, and leaves a vertical one to the enclosing ScrollView. */
export const HORIZONTAL_PAN_CONFIG = { activeOffsetX: [-6, 6], failOffsetY: [-12, 12] };

/** Covers its parent, and renders `renderReadout(x)` while a finger rests on it or moves sideways. */
export function TouchTracker({ renderReadout }) {
  const [touchX, setTouchX] = useState(null);

  function trackTouch(event) {
    'worklet';
    scheduleOnRN(setTouchX, Math.round(event.x));
  }

  function clearTouch() {
    'worklet';
    scheduleOnRN(setTouchX, null);
  }

  const callbacks = { onActivate: trackTouch, onUpdate: trackTouch, onDeactivate: clearTouch };
  const gesture = useCompetingGestures(
    usePanGesture({ ...HORIZONTAL_PAN_CONFIG, ...callbacks, testID: 'chart-touch' }),
    usePanGesture({ activateAfterLongPress: LONG_PRESS_DURATION_MS, ...callbacks }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {touchX !== null && renderReadout(touchX)}
      </View>
    </GestureDetector>
  );
}
