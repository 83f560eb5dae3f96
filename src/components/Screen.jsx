import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme';
import { ConnectionBanner } from './ConnectionBanner';

/**
 * The root of every screen: background, safe areas and the connection banner.
 * @param {boolean} [props.isTab] The tab bar already covers the bottom inset.
 */
export function Screen({ isTab = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      <ConnectionBanner />
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
