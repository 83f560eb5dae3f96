import { Text } from 'react-native-svg';
import { useFormatters } from '../../../hooks/useFormatters';
import { FONT_FAMILIES, TEXT_VARIANTS, useTheme } from '../../../theme';
import { CHART_HEIGHT, estimateLabelWidth, getCenterX, isLabelInsidePlot } from './chartLayout';
import { listTimeTicks } from './timeTicks';

/** The time axis. A label that an edge of the plot would clip is omitted. */
export function TimeLabels({ layout, interval }) {
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  // A date of an earlier year includes the year, and a two-digit month and day make it widest.
  const oldestYear = new Date(layout.drawnCandles.at(-1).openTime).getFullYear();
  const maxLabelWidth = estimateLabelWidth(formatDate(new Date(oldestYear, 11, 31)));
  return listTimeTicks(layout.drawnCandles, interval, layout.candleWidth, maxLabelWidth)
    .map((tick) => ({
      ...tick,
      label: tick.isDayStart ? formatDate(tick.time) : formatTime(tick.time),
    }))
    .filter(({ index, label }) => isLabelInsidePlot(layout, index, label))
    .map(({ index, time, label }) => (
      <Text
        key={time}
        x={getCenterX(layout, index)}
        y={CHART_HEIGHT - 5}
        textAnchor="middle"
        fontSize={TEXT_VARIANTS.micro.fontSize}
        fontFamily={FONT_FAMILIES.regular}
        fill={colors.textMuted}
      >
        {label}
      </Text>
    ));
}
