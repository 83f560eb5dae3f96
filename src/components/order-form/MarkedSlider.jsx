import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/ServicesContext';
import { ANIMATION_DURATION_MS, createStylesHook, HEIGHTS } from '../../theme';
import { AppText } from '../AppText';

const THUMB_SIZE = 18;
const THUMB_TOP = 6;
const MARKER_SIZE = 7;
const TRACK_CENTER_Y = THUMB_TOP + THUMB_SIZE / 2;
// Distances in points within which a touch selects a stop.
const DRAG_SNAP_DISTANCE = 4;
const TAP_SNAP_DISTANCE = HEIGHTS.touchTarget / 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * An integer slider with a diamond at each stop.
 * @param {{ value: number, label: string }[]} props.stops Ascending; the outer two are the bounds.
 * @param {string} props.valueText What screen readers announce for `value`.
 */
export function MarkedSlider({ label, stops, value, valueText, onChange, style }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [trackWidth, setTrackWidth] = useState(0);
  const stopValues = stops.map((stop) => stop.value);
  const minValue = stopValues[0];
  const maxValue = stopValues.at(-1);
  const pointsPerUnit = trackWidth / (maxValue - minValue);
  const getOffset = (sliderValue) => (sliderValue - minValue) * pointsPerUnit;

  const valueOffset = getOffset(value);
  const thumbOffset = useSharedValue(valueOffset);
  const [isDragging, setIsDragging] = useState(false);
  const lastDraggedValueRef = useRef(null);

  useEffect(() => {
    if (!isDragging) {
      lastDraggedValueRef.current = null;
      thumbOffset.set(withTiming(valueOffset, { duration: ANIMATION_DURATION_MS }));
    }
  }, [isDragging, thumbOffset, valueOffset]);

  function getValueAt(offset, snapDistance) {
    const nearbyStop = stopValues.find(
      (stopValue) => Math.abs(getOffset(stopValue) - offset) <= snapDistance,
    );
    return nearbyStop ?? minValue + Math.round(offset / pointsPerUnit);
  }

  function selectValue(nextValue) {
    if (stopValues.includes(nextValue)) {
      haptics.trigger('selection');
    }
    onChange(nextValue);
  }

  function handleDrag(offset) {
    const nextValue = getValueAt(offset, DRAG_SNAP_DISTANCE);
    if (nextValue !== lastDraggedValueRef.current) {
      lastDraggedValueRef.current = nextValue;
      selectValue(nextValue);
    }
  }

  const handleTap = (offset) => selectValue(getValueAt(offset, TAP_SNAP_DISTANCE));

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    selectValue(
      actionName === 'increment'
        ? (stopValues.find((stopValue) => stopValue > value) ?? maxValue)
        : (stopValues.findLast((stopValue) => stopValue < value) ?? minValue),
    );
  }

  const getTouchOffset = (event) => {
    'worklet';
    return Math.min(Math.max(event.x - THUMB_SIZE / 2, 0), trackWidth);
  };
  const panGesture = usePanGesture({
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsDragging, true);
    },
    onUpdate: (event) => {
      'worklet';
      thumbOffset.set(getTouchOffset(event));
      scheduleOnRN(handleDrag, getTouchOffset(event));
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(setIsDragging, false);
    },
  });
  const tapGesture = useTapGesture({
    onActivate: (event) => {
      'worklet';
      scheduleOnRN(handleTap, getTouchOffset(event));
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const fillStyle = useAnimatedStyle(() => ({ width: thumbOffset.get() }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={minValue}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
        style={[styles.slider, style]}
      >
        <View style={[styles.track, { width: trackWidth }]} />
        <Animated.View style={[styles.track, styles.filled, fillStyle]} />
        {stops.map((stop) => (
          <View key={stop.value} style={[styles.stop, { left: getOffset(stop.value) }]}>
            <View style={[styles.marker, stop.value <= value && styles.filled]} />
            <AppText
              variant="micro"
              color="textMuted"
              style={[styles.stopLabel, stop.value === maxValue && styles.lastStopLabel]}
            >
              {stop.label}
            </AppText>
          </View>
        ))}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  slider: { height: HEIGHTS.touchTarget },
  track: {
    position: 'absolute',
    top: TRACK_CENTER_Y - 1,
    left: THUMB_SIZE / 2,
    height: 2,
    backgroundColor: colors.border,
  },
  stop: {
    position: 'absolute',
    top: TRACK_CENTER_Y - MARKER_SIZE / 2,
    width: THUMB_SIZE,
    alignItems: 'center',
    gap: 8,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    transform: [{ rotate: '45deg' }],
  },
  filled: { borderColor: colors.text, backgroundColor: colors.text },
  stopLabel: { width: 48, textAlign: 'center' },
  lastStopLabel: { alignSelf: 'flex-end', textAlign: 'right' },
  thumb: {
    position: 'absolute',
    top: THUMB_TOP,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
}));
