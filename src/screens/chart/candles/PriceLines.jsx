import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useFormatters } from '../../../hooks/useFormatters';
import { RADII, TONES, useTheme } from '../../../theme';
import { PRICE_PANE_HEIGHT, TAG_HEIGHT } from './chartLayout';
import { ChartText, getTagTop } from './PriceAxis';

const TAG_PITCH = TAG_HEIGHT + 1;
const MAX_TAG_COUNT = Math.floor(PRICE_PANE_HEIGHT / TAG_PITCH);

/** Moves tags apart, keeping their order, so that none overlaps another or leaves the price pane. */
function stackTags(lines) {
  const sortedLines = [...lines].sort((first, second) => first.y - second.y);
  let minTop = 0;
  return sortedLines.map((line, index) => {
    const maxTop = PRICE_PANE_HEIGHT - (sortedLines.length - index) * TAG_PITCH;
    const top = Math.min(Math.max(getTagTop(line.y), minTop), maxTop);
    minTop = top + TAG_PITCH;
    return { ...line, top };
  });
}

function LineTag({ line, market }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatPrice } = useFormatters();
  const { foreground, background } = TONES[line.tone];
  return (
    <View style={[styles.tag, { top: line.top, backgroundColor: colors[background] }]}>
      <ChartText weight="semibold" color={foreground}>
        {t(`chart.lines.${line.type}`, {
          price: formatPrice(line.price, market),
          qty: formatNumber(line.qty),
        })}
      </ChartText>
      {line.y < 0 && <ChartText color={foreground}>↑</ChartText>}
      {line.y > PRICE_PANE_HEIGHT && <ChartText color={foreground}>↓</ChartText>}
    </View>
  );
}

/**
 * Dashed lines at the last price and at the trader's `lines`. The first MAX_TAG_COUNT lines have a
 * tag, which stays at the pane's edge when its price is out of range.
 */
export function PriceLines({ layout, market, plotWidth, lines, lastPrice, lastPriceTone }) {
  const { colors } = useTheme();
  const positionedLines = lines.map((line) => ({ ...line, y: layout.getY(line.price) }));
  const lastPriceLine = { key: 'lastPrice', tone: lastPriceTone, y: layout.getY(lastPrice) };
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={plotWidth} height={PRICE_PANE_HEIGHT}>
        {[lastPriceLine, ...positionedLines]
          .filter(({ y }) => y >= 0 && y <= PRICE_PANE_HEIGHT)
          .map((line) => (
            <Line
              key={line.key}
              x1={0}
              x2={plotWidth}
              y1={line.y}
              y2={line.y}
              stroke={colors[TONES[line.tone].foreground]}
              strokeOpacity={0.8}
              strokeDasharray={line === lastPriceLine ? '2 3' : '6 4'}
            />
          ))}
      </Svg>
      {stackTags(positionedLines.slice(0, MAX_TAG_COUNT)).map((line) => (
        <LineTag key={line.key} line={line} market={market} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    left: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: TAG_HEIGHT,
    paddingHorizontal: 5,
    borderRadius: RADII.badge,
  },
});
