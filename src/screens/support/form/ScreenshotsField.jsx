import { MAX_ATTACHMENT_COUNT } from '@daric/trading-rules/support';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { AppText, Field, Icon, Touchable } from '../../../components';
import { createStylesHook, RADII } from '../../../theme';
import { UploadRow } from '../attachments/UploadRow';

/** @param {object} props.attachments The result of `useAttachments`. */
export function ScreenshotsField({ attachments }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field
      label={t('support.form.screenshots')}
      labelAccessory={
        <AppText variant="caption" color="textMuted" isNumeric>
          {t('support.form.screenshotCount', {
            usedCount: attachments.uploads.length,
            maxCount: MAX_ATTACHMENT_COUNT,
          })}
        </AppText>
      }
      error={attachments.errorMessage}
    >
      <UploadRow attachments={attachments} tileStyle={styles.tile}>
        <Touchable
          aria-label={t('support.upload.add')}
          style={[styles.tile, styles.addButton]}
          onPress={attachments.pickImages}
        >
          <Icon icon={ImagePlus} size={22} color="textMuted" />
          <AppText variant="micro" weight="medium" color="textMuted" align="center">
            {t('support.upload.addShort')}
          </AppText>
        </Touchable>
      </UploadRow>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { width: '22.8%', height: 100 },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
}));
