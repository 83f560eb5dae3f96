import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useTicker } from '../../hooks/useMarketData';
import { GUTTER, HEIGHTS, RADII, TONES, useTheme } from '../../theme';
import { formatPairName } from '../../utils/formatPairName';
import { hasLongPrices } from '../../utils/hasLongPrices';
import { getSignColor } from '../../utils/numberFormatters';
import { AppText } from '../AppText';
import { CoinIcon } from '../CoinIcon';
import { Touchable } from '../Touchable';
import { FlashingPrice } from './FlashingPrice';
import { MarketSparkline } from './MarketSparkline';

export const CHANGE_COLUMN_WIDTH = 74;
export const COLUMN_GAP = 10;

const SPARKLINE_WIDTH = 48;

function ChangePill({ label, tone, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[tone.background] }, style]}>
      <AppText variant="footnote" weight="semibold" color={tone.foreground} isNumeric>
        {label}
      </AppText>
    </View>
  );
}

/**
 * A market's name, volume, price and change. It selects its own ticker.
 * @param {boolean} [props.isStacked] Puts the change below the price.
 */
export const MarketRow = memo(function MarketRow({
  market,
  hasSparkline,
  isStacked,
  onPress,
  style,
}) {
  const { t } = useTranslation();
  const { formatCompact, formatPercent, formatPrice } = useFormatters();
  const ticker = useTicker(market.symbol);
  const isFutures = market.kind === 'futures';
  const isHalted = market.status === 'halted';
  const isSparklineShown = hasSparkline && !hasLongPrices(market);
  const changeTone = TONES[getSignColor(ticker?.changePct)] ?? TONES.neutral;
  const change = formatPercent(ticker?.changePct);
  const volume = formatCompact(ticker?.lastPrice && ticker.quoteVolume);

  return (
    <Touchable
      aria-label={t(isHalted ? 'markets.row.haltedLabel' : 'markets.row.label', {
        pair: formatPairName(market.symbol),
        price: formatPrice(ticker?.lastPrice, market),
        change,
        volume,
      })}
      style={[styles.row, style]}
      onPress={() => onPress(market)}
    >
      <CoinIcon asset={market.base} size={32} />
      <View style={styles.name}>
        <View style={styles.pair}>
          <AppText variant="label">{market.base}</AppText>
          <AppText variant="caption" weight="medium" color="textMuted">
            {isFutures ? t('markets.perpetual') : `/${market.quote}`}
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted" isNumeric>
          {t('markets.row.volume', { volume })}
        </AppText>
      </View>
      {isSparklineShown && (
        <MarketSparkline
          symbol={market.symbol}
          changePct={ticker?.changePct}
          width={SPARKLINE_WIDTH}
          height={24}
          style={styles.sparkline}
        />
      )}
      <View style={isStacked ? styles.stackedFigures : styles.figures}>
        <View style={isSparklineShown && styles.priceColumn}>
          <FlashingPrice market={market} ticker={ticker} />
        </View>
        <ChangePill
          label={isHalted ? t('markets.halted') : change}
          tone={isHalted ? TONES.accent : changeTone}
          style={isStacked && styles.stackedPill}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: COLUMN_GAP,
    minHeight: HEIGHTS.listRow,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  // When the row lacks width, the sparkline shrinks first, then the change wraps below the price.
  name: { gap: 1, maxWidth: '50%', marginRight: 'auto' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  sparkline: { flex: 1, maxWidth: SPARKLINE_WIDTH, marginHorizontal: -6 },
  figures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: COLUMN_GAP,
  },
  stackedFigures: { flexShrink: 1, alignItems: 'flex-end', gap: 2 },
  priceColumn: { alignItems: 'flex-end', minWidth: 80 },
  stackedPill: { minHeight: 20, borderRadius: RADII.badge },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: CHANGE_COLUMN_WIDTH,
    minHeight: 32,
    paddingHorizontal: 4,
    borderRadius: RADII.chip,
  },
});
