import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../../theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the scaled image over the whole viewport along one axis. */
function clampOffset(offset, viewportLength, scale) {
  'worklet';
  const maxOffset = (viewportLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** An image that zooms on a pinch or a double tap, and pans while zoomed. */
export function ZoomableImage({ source, label, onError }) {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const panGesture = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, viewport.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, viewport.get().height, scale.get()));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale, { duration: ANIMATION_DURATION_MS }));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), viewport.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), viewport.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  function handleLayout({ nativeEvent: { layout } }) {
    viewport.set({ width: layout.width, height: layout.height });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.fill} onLayout={handleLayout}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={source}
            accessible
            accessibilityLabel={label}
            resizeMode="contain"
            style={styles.fill}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
