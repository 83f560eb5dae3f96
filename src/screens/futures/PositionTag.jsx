import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { PositionBadge } from './PositionBadge';

/** Names a position in the title row of a sheet. */
export function PositionTag({ position }) {
  return (
    <View style={styles.tag}>
      <AppText variant="footnote" color="textMuted">
        {position.symbol}
      </AppText>
      <PositionBadge position={position} />
    </View>
  );
}

const styles = StyleSheet.create({ tag: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
