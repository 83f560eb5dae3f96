import { Fragment, useEffect, useState } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Logo } from '../../../components';
import { createStylesHook } from '../../../theme';

// On iOS, only a window overlay is drawn above an open sheet. Android's activity withholds its own snapshot.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Hides balances while the app is not active, which is when the app switcher shows it. */
export function PrivacyCover() {
  const styles = useStyles();
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsActive(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isActive ? null : (
    <Overlay>
      <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
        <Logo size={96} />
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
