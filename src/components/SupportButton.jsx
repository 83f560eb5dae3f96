import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNavigateSignedIn } from '../hooks/useNavigateSignedIn';
import { useUnreadReplyCount } from '../hooks/useUnreadReplyCount';
import { ROUTES } from '../navigation/routeNames';
import { createStylesHook, RADII } from '../theme';
import { IconButton } from './IconButton';

export function SupportButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigateSignedIn = useNavigateSignedIn();
  const unreadCount = useUnreadReplyCount();
  const hasUnreadReplies = unreadCount > 0;
  return (
    <View>
      <IconButton
        icon={Headset}
        label={
          hasUnreadReplies ? t('support.unreadButtonLabel', { unreadCount }) : t('common.support')
        }
        onPress={() => navigateSignedIn(ROUTES.support)}
      />
      {hasUnreadReplies && <View style={styles.unreadDot} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  unreadDot: {
    position: 'absolute',
    top: 8,
    right: 7,
    width: 8,
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.sell,
    pointerEvents: 'none',
  },
}));
