import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';

/** A titled group of rows. */
export function Section({ title, children }) {
  return (
    <View>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginBottom: 2 } });
