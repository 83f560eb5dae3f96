import { View } from 'react-native';
import { createStylesHook, RADII } from '../theme';
import { Touchable } from './Touchable';

/** A filled or outlined container, pressable when it has `onPress`. */
export function Card({ isOutlined = false, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isOutlined ? styles.outlined : styles.filled, style]}
      {...containerProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 10, padding: 14, borderRadius: RADII.card },
  filled: { backgroundColor: colors.surface },
  outlined: { borderWidth: 1, borderColor: colors.border },
}));
