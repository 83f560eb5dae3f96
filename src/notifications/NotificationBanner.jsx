import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, IconCircle, Touchable } from '../components';
import { ANIMATION_DURATION_MS, createStylesHook, RADII } from '../theme';

const SCREEN_MARGIN = 8;
const SLIDE_DISTANCE = 16;

export function NotificationBanner({ notification, onPress, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View
      role="alert"
      style={[styles.banner, { top: insets.top + SCREEN_MARGIN }, animatedStyle]}
    >
      <Touchable style={styles.content} onPress={onPress}>
        <IconCircle icon={notification.icon} tone={notification.tone} />
        <View style={styles.texts}>
          <AppText weight="semibold">{notification.title}</AppText>
          <AppText variant="footnote" color="textMuted">
            {notification.message}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        size={18}
        color="textMuted"
        label={t('notifications.dismiss')}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 10px 24px -12px ${colors.scrim}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 12,
  },
  texts: { flex: 1 },
}));
