import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role and pressed feedback. */
export function Touchable({ style, role = 'button', ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
