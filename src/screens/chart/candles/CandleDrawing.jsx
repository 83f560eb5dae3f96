import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { buildLinePath, buildRectanglePath } from '../../../components/charts/chartGeometry';
import { FONT_FAMILIES, useTheme } from '../../../theme';
import {
  CHART_HEIGHT,
  getCenterX,
  isRisingCandle,
  VOLUME_BASELINE_Y,
  VOLUME_PANE_HEIGHT,
} from './chartLayout';
import { TimeLabels } from './TimeLabels';

// Space to the right of the newest candle for its fill marker.
const RIGHT_PADDING = 8;
const BODY_WIDTH_RATIO = 0.7;
const MARKER_RADIUS = 7;
const MARKER_OFFSET = MARKER_RADIUS + 4;

/** Draws all candles of one direction as one path, and their volume bars as another. */
function CandlePaths({ layout, isRising, color }) {
  const { drawnCandles, candleWidth, maxVolume, getY } = layout;
  const bodyWidth = candleWidth * BODY_WIDTH_RATIO;
  let candlePath = '';
  let volumePath = '';

  drawnCandles.forEach((candle, index) => {
    if (isRisingCandle(candle) !== isRising) {
      return;
    }
    const centerX = getCenterX(layout, index);
    const left = centerX - bodyWidth / 2;
    const bodyTop = getY(isRising ? candle.close : candle.open);
    const bodyHeight = Math.max(1, Math.abs(getY(candle.open) - getY(candle.close)));
    const wickTop = getY(candle.high);
    const barHeight = VOLUME_PANE_HEIGHT * Math.min(1, candle.volume / maxVolume);
    candlePath += buildRectanglePath(centerX - 0.5, wickTop, 1, getY(candle.low) - wickTop);
    candlePath += buildRectanglePath(left, bodyTop, bodyWidth, bodyHeight);
    volumePath += buildRectanglePath(left, VOLUME_BASELINE_Y - barHeight, bodyWidth, barHeight);
  });

  return (
    <>
      <Path d={candlePath} fill={color} />
      <Path d={volumePath} fill={color} fillOpacity={0.4} />
    </>
  );
}

function IndicatorPath({ layout, line }) {
  const { colors } = useTheme();
  const coordinates = line.values
    .filter((value) => value !== null)
    .map((value, index) => [getCenterX(layout, index), layout.getY(value)]);
  return (
    <Path
      d={buildLinePath(coordinates)}
      fill="none"
      stroke={colors[line.color]}
      strokeWidth={1.1}
    />
  );
}

/** Marks the trader's buys below a candle and sells above it. */
function FillMarker({ layout, index, side }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const candle = layout.drawnCandles[index];
  const x = getCenterX(layout, index);
  const y =
    side === 'buy'
      ? layout.getY(candle.low) + MARKER_OFFSET
      : layout.getY(candle.high) - MARKER_OFFSET;
  return (
    <G testID={`fill-marker-${side}`}>
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={colors[side]} stroke={colors.background} />
      <Text
        x={x}
        y={y + 3.2}
        textAnchor="middle"
        fontSize={9}
        fontFamily={FONT_FAMILIES.bold}
        fill={colors.onBuySell}
      >
        {t(`chart.fillMarker.${side}`)}
      </Text>
    </G>
  );
}

/** Everything that scrolls: candles, volume, indicator lines, fill markers and time labels. */
export const CandleDrawing = memo(function CandleDrawing({
  layout,
  interval,
  fillSidesByOpenTime,
}) {
  const { colors } = useTheme();
  const { drawnCandles, candleWidth, indicatorLines } = layout;
  return (
    <Svg width={drawnCandles.length * candleWidth + RIGHT_PADDING} height={CHART_HEIGHT}>
      <CandlePaths layout={layout} isRising color={colors.chartUp} />
      <CandlePaths layout={layout} isRising={false} color={colors.chartDown} />
      {indicatorLines.map((line) => (
        <IndicatorPath key={`${line.name}:${line.period}`} layout={layout} line={line} />
      ))}
      {drawnCandles.flatMap((candle, index) =>
        (fillSidesByOpenTime[candle.openTime] ?? []).map((side) => (
          <FillMarker
            key={`${candle.openTime}:${side}`}
            layout={layout}
            index={index}
            side={side}
          />
        )),
      )}
      <TimeLabels layout={layout} interval={interval} />
    </Svg>
  );
});
