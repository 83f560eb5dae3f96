import { View } from 'react-native';
import { createStylesHook, RADII, useTheme } from '../../theme';
import { AppText } from '../AppText';

const DOT_SIZE = 11;
const LABEL_OFFSET = 12;

/** Marks the point at `x`, `y`, with a label on the side of the chart that has more room. */
export function PointReadout({ x, y, chartWidth, color, value, caption }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelPosition =
    x < chartWidth / 2 ? { left: x + LABEL_OFFSET } : { right: chartWidth - x + LABEL_OFFSET };
  return (
    <>
      <View style={[styles.line, { left: x - 0.5 }]} />
      <View
        style={[
          styles.dot,
          { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2, backgroundColor: colors[color] },
        ]}
      />
      <View style={[styles.label, labelPosition]}>
        <AppText variant="footnote" weight="semibold" isNumeric>
          {value}
        </AppText>
        <AppText variant="micro" color="textMuted" isNumeric>
          {caption}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.textMuted },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.background,
  },
  label: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
