import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useFormatters } from '../../hooks/useFormatters';
import { ANIMATION_DURATION_MS, RADII, useTheme } from '../../theme';
import { hasLongPrices } from '../../utils/hasLongPrices';
import { AppText } from '../AppText';

const FADE_TIMING = { duration: ANIMATION_DURATION_MS };

/** The last price, on a tint that flashes when the price changes. */
export function FlashingPrice({ market, ticker }) {
  const { colors } = useTheme();
  const { formatPrice } = useFormatters();
  const price = formatPrice(ticker?.lastPrice, market);
  const direction = ticker?.priceDirection;
  const opacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // A recycled list row receives another symbol, which is not a price change.
  const previousRef = useRef({ symbol: market.symbol, price });
  useEffect(() => {
    const previous = previousRef.current;
    if (direction && previous.symbol === market.symbol && previous.price !== price) {
      opacity.set(withSequence(withTiming(1, FADE_TIMING), withTiming(0, FADE_TIMING)));
    }
    previousRef.current = { symbol: market.symbol, price };
  }, [direction, market.symbol, opacity, price]);

  const backgroundColor = direction > 0 ? colors.buyTint : colors.sellTint;
  return (
    <View>
      <Animated.View style={[styles.flash, { backgroundColor }, flashStyle]} />
      <AppText
        variant={hasLongPrices(market) ? 'caption' : 'label'}
        weight="semibold"
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {price}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    left: -4,
    right: -4,
    borderRadius: RADII.badge,
  },
});
