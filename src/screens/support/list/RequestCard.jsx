import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Divider } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { ROUTES } from '../../../navigation/routeNames';
import { createStylesHook, GUTTER, RADII } from '../../../theme';
import { RequestLabel } from '../RequestLabel';
import { RequestStatusBadge } from '../RequestStatusBadge';

function UnreadMark({ unreadCount }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('support.list.unreadReplies', { unreadCount })}
      style={useStyles().unreadMark}
    >
      <AppText variant="micro" weight="bold" color="black" isNumeric>
        {unreadCount}
      </AppText>
    </View>
  );
}

export function RequestCard({ request }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const hasUnreadReplies = request.unreadCount > 0;
  return (
    <Card
      isOutlined
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.supportThread, { requestId: request.id })}
    >
      <View style={styles.summary}>
        <View style={styles.row}>
          <AppText variant="label" numberOfLines={2} style={styles.grow}>
            {request.subject}
          </AppText>
          <RequestStatusBadge status={request.status} />
        </View>
        <View style={styles.row}>
          <AppText
            variant="footnote"
            color={hasUnreadReplies ? 'text' : 'textMuted'}
            numberOfLines={2}
            style={styles.grow}
          >
            {request.lastMessageText || t('support.list.screenshotMessage')}
          </AppText>
          {hasUnreadReplies && <UnreadMark unreadCount={request.unreadCount} />}
        </View>
      </View>
      <Divider />
      <View style={styles.row}>
        <RequestLabel request={request} style={styles.grow} />
        <AppText variant="caption" color="textMuted">
          {formatDateTime(request.lastMessageAt)}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { marginHorizontal: GUTTER, marginVertical: 6 },
  summary: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  grow: { flex: 1 },
  unreadMark: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
