import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

export const LONG_PRESS_DURATION_MS = 250;

// A horizontal drag activates a chart's pan; a vertical one is left to the enclosing ScrollView.
export const PAN_ACTIVE_OFFSET_X = [-6, 6];
export const PAN_FAIL_OFFSET_Y = [-12, 12];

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

  const dragGesture = usePanGesture({
    testID: 'chart-touch',
    activeOffsetX: PAN_ACTIVE_OFFSET_X,
    failOffsetY: PAN_FAIL_OFFSET_Y,
    onActivate: trackTouch,
    onUpdate: trackTouch,
    onDeactivate: clearTouch,
  });
  const longPressGesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: trackTouch,
    onUpdate: trackTouch,
    onDeactivate: clearTouch,
  });
  const gesture = useCompetingGestures(dragGesture, longPressGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {touchX !== null && renderReadout(touchX)}
      </View>
    </GestureDetector>
  );
}
