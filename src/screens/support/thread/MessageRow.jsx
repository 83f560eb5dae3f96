import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../../api';
import { AppText, Button, ErrorText, Logo } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { localMessageDiscarded } from '../../../store/supportSlice';
import { createStylesHook, GUTTER, RADII } from '../../../theme';
import { AttachmentGallery } from '../attachments/AttachmentGallery';
import { sendMessage } from './sendMessage';

function SendFailure({ message }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const reason = getErrorMessage(t, message.error);
  return (
    <>
      <ErrorText message={t('support.thread.failed', { reason })} align="right" />
      <View style={useStyles().inline}>
        <Button
          label={t('support.thread.discard')}
          variant="secondary"
          size="small"
          onPress={() => dispatch(localMessageDiscarded(message.clientMessageId))}
        />
        <Button
          label={t('common.retry')}
          variant="secondary"
          size="small"
          onPress={() => dispatch(sendMessage(message))}
        />
      </View>
    </>
  );
}

function DeliveryStatus({ message }) {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(message.createdAt);
  if (message.error) {
    return <SendFailure message={message} />;
  }
  const ownStatus = message.id ? t('support.thread.sent', { time }) : t('support.thread.sending');
  return (
    <AppText variant="caption" color="textMuted">
      {message.sender === 'trader' ? ownStatus : time}
    </AppText>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  isFirstOfDay,
  isFirstOfGroup,
  isLastOfGroup,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const isOwn = message.sender === 'trader';
  return (
    <View style={[styles.row, isOwn && styles.ownRow, isFirstOfGroup && styles.firstOfGroup]}>
      {isFirstOfDay && (
        <AppText variant="caption" color="textMuted" style={styles.day}>
          {formatDay(message.createdAt)}
        </AppText>
      )}
      {isFirstOfGroup && !isOwn && (
        <View style={styles.inline}>
          <Logo size={20} />
          <AppText variant="caption" weight="semibold">
            {t('support.thread.agentName')}
          </AppText>
        </View>
      )}
      {message.text !== '' && (
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.agentBubble]}>
          <AppText selectable color={isOwn ? 'onPrimary' : 'text'}>
            {message.text}
          </AppText>
        </View>
      )}
      {message.attachments.length > 0 && <AttachmentGallery uploadIds={message.attachments} />}
      {isLastOfGroup && <DeliveryStatus message={message} />}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { alignItems: 'flex-start', gap: 6, paddingHorizontal: GUTTER, paddingTop: 6 },
  ownRow: { alignItems: 'flex-end' },
  firstOfGroup: { paddingTop: 14 },
  day: { alignSelf: 'center', marginBottom: 6 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  bubble: { maxWidth: '80%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  ownBubble: { borderBottomRightRadius: RADII.badge, backgroundColor: colors.primary },
  agentBubble: { borderBottomLeftRadius: RADII.badge, backgroundColor: colors.surface },
}));
