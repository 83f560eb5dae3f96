import { StyleSheet, View } from 'react-native';
import { AmountHeading } from '../AmountHeading';

/** An AmountHeading without its vertical padding, which a sheet's own spacing replaces. */
export function SheetAmountHeading(headingProps) {
  return (
    <View style={styles.heading}>
      <AmountHeading {...headingProps} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginVertical: -12 } });
