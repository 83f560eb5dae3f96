import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { AreaLine } from './AreaLine';
import { createLinearScale, getExtent } from './chartGeometry';

const INSET = 2;

/** A decorative trend line. It stretches when `style` gives it another width, and is blank under two values. */
export const Sparkline = memo(function Sparkline({ values, width, height, color, style }) {
  const getX = createLinearScale([0, values.length - 1], [1, width - 1]);
  const getY = createLinearScale(getExtent(values), [height - INSET, INSET]);
  return (
    <View aria-hidden style={[{ width, height }, style]}>
      {values.length > 1 && (
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="none"
        >
          <AreaLine
            coordinates={values.map((value, index) => [getX(index), getY(value)])}
            baselineY={height}
            color={color}
          />
        </Svg>
      )}
    </View>
  );
});
