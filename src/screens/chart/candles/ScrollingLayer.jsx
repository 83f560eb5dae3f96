import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/**
 * Positions the drawing of `layout` under the live `scrollOffset` and `candleWidth`.
 *
 * The outer transform reads only shared values and runs on the UI thread. The inner one converts the
 * drawing to units of one candle and is committed together with it. Neither depends on the other, so
 * a late React render never makes the candles jump.
 */
export function ScrollingLayer({ layout, plotWidth, scrollOffset, candleWidth, children }) {
  const viewportStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: scrollOffset.get() * candleWidth.get() },
      { scaleX: candleWidth.get() },
    ],
  }));
  const drawingLeft = plotWidth - layout.endIndex * layout.candleWidth;
  return (
    <Animated.View
      testID="candle-layer"
      style={[styles.layer, { width: plotWidth }, viewportStyle]}
    >
      <View
        style={[
          styles.layer,
          {
            width: plotWidth,
            transform: [{ scaleX: 1 / layout.candleWidth }, { translateX: drawingLeft }],
          },
        ]}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0, transformOrigin: 'right' },
});
