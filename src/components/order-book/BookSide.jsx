import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { MAX_FONT_SCALE, useTheme } from '../../theme';
import { formatMarketQty } from '../../utils/formatMarketQty';
import { hasLongPrices } from '../../utils/hasLongPrices';
import { UNKNOWN_VALUE } from '../../utils/numberFormatters';
import { AppText } from '../AppText';
import { buildRectanglePath } from '../charts/chartGeometry';
import { Touchable } from '../Touchable';
import { BOOK_SIDE_COLORS } from './bookLevels';

const FULL_BAR_WIDTH = 100;

// The narrowest window in which a condensed row fits beside the order form at fontScale=1.
const MIN_WINDOW_WIDTH = 290;

function Cell(textProps) {
  return (
    <AppText
      variant="caption"
      weight="medium"
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    />
  );
}

const LevelRow = memo(function LevelRow({
  market,
  onSelect,
  style,
  cellStyle,
  maxFontScale,
  ...level
}) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const price = formatters.formatPrice(level.price, market);
  const qty = formatMarketQty(formatters, level.qty, market);
  const cells = (
    <>
      <Cell
        color={BOOK_SIDE_COLORS[level.side].text}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.price, cellStyle]}
      >
        {price}
      </Cell>
      <Cell maxFontSizeMultiplier={maxFontScale} style={[styles.qty, cellStyle]}>
        {qty}
      </Cell>
    </>
  );
  if (!onSelect) {
    return <View style={[styles.row, style]}>{cells}</View>;
  }
  return (
    <Touchable
      aria-label={t(`markets.book.level.${level.side}`, { price, qty, asset: market.base })}
      style={[styles.row, style]}
      onPress={() => onSelect(level)}
    >
      {cells}
    </Touchable>
  );
});

function DepthBars({ rows, maxCumulativeQty, color, isLeftAligned }) {
  const { colors } = useTheme();
  const barPaths = rows.map((level, rowIndex) => {
    const barWidth = level ? (FULL_BAR_WIDTH * level.cumulativeQty) / maxCumulativeQty : 0;
    return buildRectanglePath(isLeftAligned ? 0 : FULL_BAR_WIDTH - barWidth, rowIndex, barWidth, 1);
  });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${FULL_BAR_WIDTH} ${rows.length}`}
        preserveAspectRatio="none"
      >
        <Path d={barPaths.join('')} fill={colors[color]} />
      </Svg>
    </View>
  );
}

/**
 * One side of a book as `rowCount` rows over cumulative depth bars. A missing level shows dashes.
 * @param {object[]} props.levels From `accumulateBook`, best first.
 * @param {boolean} [props.isBestLast] Puts the best level at the bottom.
 */
export function BookSide({
  market,
  side,
  levels,
  rowCount,
  maxCumulativeQty,
  isBestLast = false,
  areBarsLeftAligned = false,
  onSelectLevel,
  rowStyle,
}) {
  const cellStyle = (useIsNarrowScreen() || hasLongPrices(market)) && styles.condensedCell;
  const maxFontScale = clamp(useWindowDimensions().width / MIN_WINDOW_WIDTH, 1, MAX_FONT_SCALE);
  const levelIndexes = isBestLast ? range(rowCount).reverse() : range(rowCount);
  const rows = levelIndexes.map((levelIndex) => levels[levelIndex]);
  return (
    <View testID={`book-${side}s`} style={styles.side}>
      <DepthBars
        rows={rows}
        maxCumulativeQty={maxCumulativeQty}
        color={BOOK_SIDE_COLORS[side].tint}
        isLeftAligned={areBarsLeftAligned}
      />
      {rows.map((level, rowIndex) =>
        level ? (
          <LevelRow
            key={rowIndex}
            market={market}
            style={rowStyle}
            cellStyle={cellStyle}
            maxFontScale={maxFontScale}
            onSelect={onSelectLevel}
            {...level}
          />
        ) : (
          <View key={rowIndex} aria-hidden style={[styles.row, rowStyle]}>
            <Cell color="textMuted">{UNKNOWN_VALUE}</Cell>
            <Cell color="textMuted">{UNKNOWN_VALUE}</Cell>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1 },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
  },
  price: { flexShrink: 0 },
  qty: { flexShrink: 1, textAlign: 'right' },
  condensedCell: { fontSize: 11, letterSpacing: -0.6 },
});
