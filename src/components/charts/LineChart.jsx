import minBy from 'lodash/minBy';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useTheme } from '../../theme';
import { AreaLine } from './AreaLine';
import { createLinearScale, getExtent } from './chartGeometry';
import { PointReadout } from './PointReadout';
import { TouchTracker } from './TouchTracker';

const END_MARKER_RADIUS = 7;

function projectPoints(points, width, height) {
  const timesMs = points.map((point) => new Date(point.time).getTime());
  const getX = createLinearScale(getExtent(timesMs), [1, width - END_MARKER_RADIUS]);
  const getY = createLinearScale(getExtent(points.map((point) => point.value)), [
    height - END_MARKER_RADIUS,
    END_MARKER_RADIUS,
  ]);
  return points.map((point, index) => ({
    ...point,
    x: getX(timesMs[index]),
    y: getY(point.value),
  }));
}

function LinePlot({ points, width, height, color, formatValue }) {
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const projectedPoints = projectPoints(points, width, height);
  const end = projectedPoints.at(-1);

  function renderReadout(touchX) {
    const { x, y, time, value } = minBy(projectedPoints, (point) => Math.abs(point.x - touchX));
    return (
      <PointReadout
        x={x}
        y={y}
        chartWidth={width}
        color={color}
        value={formatValue(value)}
        caption={formatDateTime(time)}
      />
    );
  }

  return (
    <>
      <Svg width={width} height={height}>
        <Line
          x1={0}
          x2={end.x}
          y1={end.y}
          y2={end.y}
          stroke={colors.textMuted}
          strokeOpacity={0.5}
          strokeDasharray="2 4"
        />
        <AreaLine
          coordinates={projectedPoints.map(({ x, y }) => [x, y])}
          baselineY={height}
          color={color}
          strokeWidth={1.75}
        />
        <Circle cx={end.x} cy={end.y} r={END_MARKER_RADIUS} fill={colors[color]} opacity={0.2} />
        <Circle cx={end.x} cy={end.y} r={3} fill={colors[color]} />
      </Svg>
      <TouchTracker renderReadout={renderReadout} />
    </>
  );
}

/**
 * A line over time with a touch read-out. It fills its parent's width, and is blank under two points.
 * @param {{ time: string | number, value: string }[]} props.points Oldest first.
 * @param {string} props.color A color token.
 * @param {string} props.summary What screen readers announce instead of the drawing.
 */
export const LineChart = memo(function LineChart({ points, height, summary, ...plotProps }) {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View accessible role="img" aria-label={summary} style={{ height }} onLayout={handleLayout}>
      {width > 0 && points.length > 1 && (
        <LinePlot points={points} width={width} height={height} {...plotProps} />
      )}
    </View>
  );
});
