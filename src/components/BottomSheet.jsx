import { useEffect, useRef, useState } from 'react';
import { Animated, Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { SheetNotification } from '../notifications/SheetNotification';
import { selectIsLocked } from '../store/sessionSlice';
import { ANIMATION_DURATION_MS, createStylesHook, GUTTER, RADII } from '../theme';
import { AppText } from './AppText';

const HANDLE_AREA_HEIGHT = 24;
const TOP_CLEARANCE = 24;

/** Returns an animated value that grows to `maxHeight`. The library animates only a fixed height. */
function useOpeningMaxHeight(maxHeight) {
  const [progress] = useState(() => new Animated.Value(0));
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  useEffect(() => {
    const animation = Animated.timing(progress, { toValue: 1, duration, useNativeDriver: false });
    animation.start();
    return () => animation.stop();
  }, [progress, duration]);
  return progress.interpolate({ inputRange: [0, 1], outputRange: [0, maxHeight] });
}

function OpenSheet({
  title,
  titleAccessory,
  footer,
  onClose,
  isDismissible = true,
  isFullHeight = false,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const fullHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE;
  const maxHeight = useOpeningMaxHeight(fullHeight);
  const sheetRef = useRef(null);

  // The library's drag handler keeps the `onClose` of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.open();
  }, []);

  const dismissSheet = () => isDismissible && onClose();

  return (
    <RawBottomSheet
      ref={sheetRef}
      draggable={isDismissible}
      closeOnPressMask={isDismissible}
      openDuration={0}
      closeDuration={0}
      onClose={() => onCloseRef.current()}
      customModalProps={{
        'aria-label': title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: dismissSheet,
      }}
      customAvoidingViewProps={{ enabled: false }}
      customStyles={{
        wrapper: styles.scrim,
        draggableIcon: styles.handle,
        container: [
          styles.sheet,
          {
            height: isFullHeight ? fullHeight : 'auto',
            maxHeight,
            paddingTop: isDismissible ? 0 : HANDLE_AREA_HEIGHT,
            paddingBottom: Math.max(keyboardHeight, insets.bottom, 8),
          },
        ],
      }}
    >
      {/* A Modal is a separate native window on Android, so gestures need their own root. */}
      <GestureHandlerRootView
        style={isFullHeight ? styles.fullHeight : styles.shrinkable}
        onAccessibilityEscape={dismissSheet}
      >
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.shrinkable}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {isFullHeight ? (
          <View style={styles.fullHeight}>{children}</View>
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
        <SheetNotification
          sheetTop={-HANDLE_AREA_HEIGHT}
          onCloseSheet={isDismissible ? onClose : undefined}
        />
      </GestureHandlerRootView>
    </RawBottomSheet>
  );
}

/**
 * A sheet as tall as its content. It is hidden while the app is locked, because a Modal would cover
 * the lock screen. iOS cannot present two sheets at once: give one sheet several steps instead.
 * @param {boolean} [props.isDismissible] Pass false while a request is in flight.
 * @param {boolean} [props.isFullHeight] For children that scroll by themselves, such as a FlashList.
 */
export function BottomSheet({ isOpen, ...sheetProps }) {
  const isLocked = useSelector(selectIsLocked);
  return isOpen && !isLocked ? <OpenSheet {...sheetProps} /> : null;
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  handle: { width: 36, height: 4, opacity: 0.4, backgroundColor: colors.textMuted },
  fullHeight: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 12,
  },
  content: { gap: 16, paddingHorizontal: GUTTER, paddingBottom: 8 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
}));
