import { StyleSheet, View } from 'react-native';

/** Stacks related controls or rows of a sheet with the order form's spacing. */
export function FieldGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({ group: { gap: 8 } });
