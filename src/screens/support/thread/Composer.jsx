import { MAX_MESSAGE_LENGTH } from '@daric/trading-rules/support';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { AppText, AppTextInput, ErrorText, Icon, IconButton } from '../../../components';
import { messageDraftChanged, selectMessageDraft } from '../../../store/supportSlice';
import { createStylesHook, GUTTER, HEIGHTS, RADII } from '../../../theme';
import { UploadRow } from '../attachments/UploadRow';
import { useAttachments } from '../attachments/useAttachments';
import { getLengthError } from '../getLengthError';
import { sendMessage } from './sendMessage';

function SecurityNote() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon icon={Lock} size={13} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.noteText}>
        {t('support.securityNote')}
      </AppText>
    </View>
  );
}

export function Composer({ requestId, onSend }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const text = useSelector((state) => selectMessageDraft(state, requestId));
  const attachments = useAttachments(`support-message:${requestId}`);

  const hasUploads = attachments.uploads.length > 0;
  const lengthError = getLengthError(t, text, MAX_MESSAGE_LENGTH);
  const canSend = (text.trim() !== '' || hasUploads) && attachments.isComplete && !lengthError;
  const setText = (nextText) => dispatch(messageDraftChanged({ requestId, text: nextText }));

  function handleSend() {
    dispatch(
      sendMessage({
        requestId,
        clientMessageId: createUuid(),
        sender: 'trader',
        text: text.trim(),
        attachments: attachments.uploadIds,
        createdAt: new Date().toISOString(),
      }),
    );
    setText('');
    attachments.clearUploads();
    onSend();
  }

  return (
    <View style={styles.composer}>
      {hasUploads ? (
        <UploadRow attachments={attachments} tileStyle={styles.tile} />
      ) : (
        <SecurityNote />
      )}
      <ErrorText message={lengthError ?? attachments.errorMessage} />
      <View style={styles.row}>
        <View style={styles.field}>
          <IconButton
            icon={Paperclip}
            size={18}
            color="textMuted"
            label={t('support.upload.add')}
            onPress={attachments.pickImages}
          />
          <AppTextInput
            aria-label={t('support.thread.composerPlaceholder')}
            placeholder={t('support.thread.composerPlaceholder')}
            value={text}
            multiline
            style={[styles.input, text === '' && styles.emptyInput]}
            onChangeText={setText}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          size={20}
          color={canSend ? 'onPrimary' : 'textMuted'}
          label={t('support.thread.send')}
          disabled={!canSend}
          style={[styles.sendButton, canSend && styles.enabledSendButton]}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 8 },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
  tile: { width: 76, height: 96 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: 14,
    borderRadius: HEIGHTS.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, maxHeight: 124, paddingVertical: 12, lineHeight: 20 },
  emptyInput: { height: HEIGHTS.touchTarget },
  sendButton: { borderRadius: RADII.round, backgroundColor: colors.border },
  enabledSendButton: { backgroundColor: colors.primary },
}));
