import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, GUTTER } from '../theme';

// Space below the focused field for its error text.
const FIELD_CLEARANCE = 48;

/**
 * The scrolling content of a screen. The focused field and `footer` stay above the keyboard.
 * @param {boolean} [props.isTab] The same value as the surrounding Screen's.
 */
export function ScrollBody({ footer, isTab = false, contentStyle, children, ...scrollViewProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, contentStyle]}
        {...scrollViewProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: isTab ? 0 : insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 16 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.background,
  },
}));
