import { View } from 'react-native';
import { createStylesHook } from '../theme';

export function Divider({ style }) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
