import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';
import { buildAreaPath, buildLinePath } from './chartGeometry';

/** SVG content: a line in the token `color`, above a fill that fades out at `baselineY`. */
export function AreaLine({ coordinates, baselineY, color, strokeWidth = 1.5 }) {
  const stroke = useTheme().colors[color];
  const gradientId = `area${useId()}`;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={stroke} stopOpacity={0.24} />
          <Stop offset="1" stopColor={stroke} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(coordinates, baselineY)} fill={`url(#${gradientId})`} />
      <Path
        d={buildLinePath(coordinates)}
        fill="none"
        stroke={stroke}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}
