import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { RADII, useTheme } from '../../../theme';
import { estimateLabelWidth, PRICE_PANE_HEIGHT, TAG_HEIGHT } from './chartLayout';

const AXIS_PADDING = 18;

// Keeps the fill marker of the newest candle clear of the axis, which covers the drawing.
const PLOT_MARGIN = 8;

export const getAxisWidth = (priceLabel) =>
  Math.round(estimateLabelWidth(priceLabel) + AXIS_PADDING);

/** Returns the top of a tag centred on `y`, kept inside the price pane. */
export const getTagTop = (y) => clamp(y - TAG_HEIGHT / 2, 0, PRICE_PANE_HEIGHT - TAG_HEIGHT);

/** Text at a computed position of the drawing, which has no room to grow with the font scale. */
export function ChartText(textProps) {
  return (
    <AppText variant="micro" isNumeric maxFontSizeMultiplier={1} numberOfLines={1} {...textProps} />
  );
}

/** A price on the axis at `y`. With a `background` token it is a filled tag. */
export function AxisLabel({ price, market, y, color = 'textMuted', background }) {
  const { colors } = useTheme();
  const { formatPrice } = useFormatters();
  return (
    <View style={[styles.label, { top: getTagTop(y), backgroundColor: colors[background] }]}>
      <ChartText color={color} weight={background ? 'semibold' : 'regular'}>
        {formatPrice(price, market)}
      </ChartText>
    </View>
  );
}

export function GridLines({ layout, plotWidth }) {
  const { colors } = useTheme();
  return layout.priceTicks.map((price) => (
    <View
      key={price}
      style={[
        styles.gridLine,
        { top: layout.getY(price), width: plotWidth, backgroundColor: colors.border },
      ]}
    />
  ));
}

/** The round prices beside the plot, except one that the tag of `lastPrice` would overlap. */
export function PriceAxis({ layout, market, lastPrice, plotWidth, children }) {
  const { colors } = useTheme();
  const { priceTicks, getY } = layout;
  const lastPriceTop = getTagTop(getY(lastPrice));
  return (
    <View
      style={[styles.axis, { left: plotWidth + PLOT_MARGIN, backgroundColor: colors.background }]}
    >
      {priceTicks
        .filter((price) => Math.abs(getTagTop(getY(price)) - lastPriceTop) > TAG_HEIGHT - 4)
        .map((price) => (
          <AxisLabel key={price} price={price} market={market} y={getY(price)} />
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  gridLine: { position: 'absolute', height: 1 },
  label: {
    position: 'absolute',
    right: 4,
    justifyContent: 'center',
    height: TAG_HEIGHT,
    paddingHorizontal: 4,
    borderRadius: RADII.badge,
  },
});
