import { View } from 'react-native';
import { AppText, Touchable } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook, GUTTER } from '../../theme';
import { formatPairName } from '../../utils/formatPairName';

/** The pair, badge and time that begin the row of an order, fill or position. */
export function RecordHeading({ symbol, badge, time }) {
  const styles = useRecordStyles();
  const { formatDateTime } = useFormatters();
  return (
    <>
      <View style={styles.title}>
        <AppText variant="label">{formatPairName(symbol)}</AppText>
        {badge}
      </View>
      <AppText variant="micro" color="textMuted">
        {formatDateTime(time)}
      </AppText>
    </>
  );
}

/** A pressable history row: a RecordHeading with `accessory` at its end, then `children`. */
export function RecordRow({ accessory, onPress, children, ...headingProps }) {
  const styles = useRecordStyles();
  return (
    <Touchable style={[styles.row, styles.separated]} onPress={onPress}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <RecordHeading {...headingProps} />
        </View>
        {accessory}
      </View>
      {children}
    </Touchable>
  );
}

export const useRecordStyles = createStylesHook((colors) => ({
  row: { gap: 8, marginHorizontal: GUTTER, paddingVertical: 12 },
  separated: { borderBottomWidth: 1, borderBottomColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  heading: { flex: 1, gap: 4 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
}));
