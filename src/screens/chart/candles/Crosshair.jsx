import { Decimal } from '@daric/trading-rules/decimal';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText, DetailRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook, RADII } from '../../../theme';
import { formatMarketQty } from '../../../utils/formatMarketQty';
import { getSignColor } from '../../../utils/numberFormatters';
import { VOLUME_BASELINE_Y } from './chartLayout';

const PRICE_FIELDS = ['open', 'high', 'low', 'close'];

const CandleValues = memo(function CandleValues({ candle, market }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const changePct = Decimal(candle.close).minus(candle.open).times(100).div(candle.open);
  return (
    <>
      <AppText variant="micro" weight="semibold" isNumeric>
        {formatters.formatDateTime(candle.openTime)}
      </AppText>
      {PRICE_FIELDS.map((field) => (
        <DetailRow
          key={field}
          variant="micro"
          label={t(`chart.candle.${field}`)}
          value={formatters.formatPrice(candle[field], market)}
        />
      ))}
      <DetailRow
        variant="micro"
        label={t('chart.candle.change')}
        value={formatters.formatPercent(changePct)}
        valueColor={getSignColor(changePct)}
      />
      <DetailRow
        variant="micro"
        label={t('chart.candle.volume')}
        value={formatMarketQty(formatters, candle.volume, market)}
      />
    </>
  );
});

/** Two lines through the shared value `point`, and the values of `candle` on the opposite side. */
export function Crosshair({ point, candle, market, plotWidth, isInLeftHalf }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const verticalStyle = useAnimatedStyle(() => ({ transform: [{ translateX: point.get().x }] }));
  const horizontalStyle = useAnimatedStyle(() => ({ transform: [{ translateY: point.get().y }] }));

  useEffect(() => {
    haptics.trigger('selection');
  }, [haptics]);

  return (
    <View style={[styles.layer, { width: plotWidth }]}>
      <Animated.View style={[styles.line, styles.verticalLine, verticalStyle]} />
      <Animated.View style={[styles.line, styles.horizontalLine, horizontalStyle]} />
      <View
        testID="candle-values"
        style={[styles.values, isInLeftHalf ? styles.right : styles.left]}
      >
        <CandleValues candle={candle} market={market} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { position: 'absolute', height: VOLUME_BASELINE_Y },
  line: { position: 'absolute', backgroundColor: colors.textMuted },
  verticalLine: { left: -0.5, width: 1, height: '100%' },
  horizontalLine: { top: -0.5, width: '100%', height: 1 },
  values: {
    position: 'absolute',
    top: 4,
    gap: 2,
    minWidth: 128,
    padding: 8,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  left: { left: 4 },
  right: { right: 4 },
}));
