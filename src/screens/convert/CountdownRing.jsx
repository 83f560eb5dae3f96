import { QUOTE_TTL_MS } from '@daric/trading-rules/convert';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components';
import { useTheme } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 40;
const STROKE_WIDTH = 3;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

const getDashOffset = (seconds) => CIRCUMFERENCE * (1 - (seconds * 1000) / QUOTE_TTL_MS);

/** Decorative: the text beside it states the remaining time. */
export function CountdownRing({ remainingSeconds }) {
  const { colors } = useTheme();
  const dashOffset = useSharedValue(getDashOffset(remainingSeconds));
  useEffect(() => {
    const nextOffset = getDashOffset(Math.max(0, remainingSeconds - 1));
    dashOffset.set(withTiming(nextOffset, { duration: 1000, easing: Easing.linear }));
  }, [dashOffset, remainingSeconds]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <AppText weight="bold" isNumeric>
        {remainingSeconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
