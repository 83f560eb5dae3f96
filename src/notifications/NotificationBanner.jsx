import { useNavigation } from '@react-navigation/native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { IconCircle } from '../components/IconCircle';
import { Touchable } from '../components/Touchable';
import { notificationDismissed } from '../store/notificationsSlice';
import { ANIMATION_DURATION_MS, createStylesHook, RADII } from '../theme';

export const BANNER_MARGIN = 8;
const SLIDE_DISTANCE = 16;

const ICONS_BY_TYPE = {
  fill: { icon: Check, tone: 'buy' },
  trigger: { icon: Crosshair, tone: 'accent' },
  deposit: { icon: ArrowDownToLine, tone: 'buy' },
  warning: { icon: TriangleAlert, tone: 'sell' },
};

export function NotificationBanner({ notification, top, isDisabled = false, onBeforeNavigate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));

  const dismissNotification = () => dispatch(notificationDismissed(notification.key));

  function openNotification() {
    dismissNotification();
    onBeforeNavigate?.();
    navigation.navigate(notification.route.name, notification.route.params, { pop: true });
  }

  return (
    <Animated.View role="alert" style={[styles.banner, { top }, animatedStyle]}>
      <Touchable style={styles.content} disabled={isDisabled} onPress={openNotification}>
        <IconCircle {...ICONS_BY_TYPE[notification.type]} />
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
        onPress={dismissNotification}
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    position: 'absolute',
    left: BANNER_MARGIN,
    right: BANNER_MARGIN,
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
