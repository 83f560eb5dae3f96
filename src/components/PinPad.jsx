import { PIN_LENGTH } from '@daric/trading-rules/credentials';
import range from 'lodash/range';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useServices } from '../services/ServicesContext';
import { createStylesHook } from '../theme';
import { ErrorText } from './ErrorText';
import { PinKeypad } from './PinKeypad';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 50;
const ROW_HEIGHTS = { regular: 72, compact: 52 };

function PinDots({ digitCount, error }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useEffect(() => {
    if (error) {
      haptics.trigger('error');
      offsetX.set(
        withSequence(
          ...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS })),
        ),
      );
    }
  }, [error, haptics, offsetX]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('auth.pin.progress', { entered: digitCount, total: PIN_LENGTH })}
      style={[styles.dots, shakeStyle]}
    >
      {range(PIN_LENGTH).map((index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </Animated.View>
  );
}

/**
 * Collects a PIN and calls `onSubmit(pin)`. It ignores keys until that call settles, then clears.
 * @param {{ icon: object, label: string, onPress: Function }} [props.accessoryKey] The key beside 0.
 * @param {boolean} [props.isCompact] Fits the pad into a sheet.
 */
export function PinPad({ onSubmit, error, accessoryKey, isCompact = false }) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const [digits, setDigits] = useState('');
  const isSubmitting = digits.length === PIN_LENGTH;
  const visibleError = isSubmitting ? null : error;

  async function appendDigit(digit) {
    const nextDigits = digits + digit;
    setDigits(nextDigits);
    if (nextDigits.length === PIN_LENGTH) {
      try {
        await onSubmit(nextDigits);
      } finally {
        setDigits('');
      }
    }
  }

  return (
    <View style={styles.pad}>
      <View>
        <PinDots digitCount={digits.length} error={visibleError} />
        <View style={styles.errorSlot}>
          <ErrorText message={visibleError} variant="footnote" align="center" />
        </View>
      </View>
      <PinKeypad
        rowHeight={isCompact || isShortWindow ? ROW_HEIGHTS.compact : ROW_HEIGHTS.regular}
        accessoryKey={accessoryKey}
        isDisabled={isSubmitting}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pad: { flexGrow: 1, justifyContent: 'space-between' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 18, paddingVertical: 8 },
  dot: { width: 16, height: 16, borderRadius: 8, backgroundColor: colors.border },
  filledDot: { backgroundColor: colors.text },
  errorSlot: { justifyContent: 'center', minHeight: 40 },
}));
