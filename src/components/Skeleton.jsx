import range from 'lodash/range';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook, GUTTER, HEIGHTS, RADII } from '../theme';

const PULSE_DURATION_MS = 800;

/** Pulses its SkeletonBlock descendants, and reads "Loading" to screen readers. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height = 14, radius = RADII.chip, style }) {
  return <View style={[useStyles().block, { width, height, borderRadius: radius }, style]} />;
}

/** The skeleton of a list of two-line rows. */
export function ListSkeleton({ rowCount = 6, hasIcons = true }) {
  const styles = useStyles();
  return (
    <Skeleton>
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {hasIcons && <SkeletonBlock width={34} height={34} radius={RADII.round} />}
          <View style={styles.lines}>
            <SkeletonBlock width={96} />
            <SkeletonBlock width={60} height={10} />
          </View>
          <SkeletonBlock width={76} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    height: HEIGHTS.listRow,
    paddingHorizontal: GUTTER,
  },
  lines: { flex: 1, gap: 6 },
}));
