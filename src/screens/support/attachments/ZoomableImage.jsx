import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../../theme';
import { IDENTITY_TRANSFORM, panImage, zoomImage } from './imageTransform';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 32;

/** An image that zooms on a pinch or a double tap, and pans while zoomed. */
export function ZoomableImage({ source, label, onError }) {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = transform.get().scale * scaleChange;
      transform.set(zoomImage(transform.get(), viewport.get(), { x: focalX, y: focalY }, scale));
    },
  });
  const panGesture = usePanGesture({
    // By default Android follows the last pointer, which would drag the image during a pinch.
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      transform.set(panImage(transform.get(), viewport.get(), { x: changeX, y: changeY }));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    // By default a tap may travel any distance, so two quick pans would be a double tap.
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const targetTransform = zoomImage(transform.get(), viewport.get(), { x, y }, scale);
      transform.set(withTiming(targetTransform, { duration: ANIMATION_DURATION_MS }));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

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
