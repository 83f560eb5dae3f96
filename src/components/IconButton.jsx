import { StyleSheet } from 'react-native';
import { HEIGHTS } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** @param {string} props.label The name that screen readers announce. */
export function IconButton({ icon, label, size = 22, color, fill, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon icon={icon} size={size} color={color} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
