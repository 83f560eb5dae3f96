import { StyleSheet, View } from 'react-native';
import { CoinIcon } from '../../components/CoinIcon';

/** The overlapping icons of a conversion's two assets. */
export function CoinPair({ conversion, size }) {
  return (
    <View style={styles.pair}>
      <CoinIcon asset={conversion.fromAsset} size={size} />
      <CoinIcon asset={conversion.toAsset} size={size} style={{ marginLeft: -size * 0.3 }} />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row' } });
