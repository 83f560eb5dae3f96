import { MAX_ATTACHMENT_COUNT } from '@daric/trading-rules/support';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api';
import { useImageUploads } from '../../../hooks/useImageUploads';
import { useServices } from '../../../services/ServicesContext';

/**
 * Picks and uploads the screenshots of the draft that `draftKey` names. They remain when the screen
 * closes. `errorMessage` is translated text.
 */
export function useAttachments(draftKey) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const { uploads, addImages, removeUpload, clearUploads, ...uploadState } =
    useImageUploads(draftKey);
  const [pickerError, setPickerError] = useState(null);

  async function pickImages() {
    const limit = MAX_ATTACHMENT_COUNT - uploads.length;
    const limitMessage = t('apiErrors.too_many_attachments', {
      problem: { maxCount: MAX_ATTACHMENT_COUNT },
    });
    if (limit === 0) {
      setPickerError(limitMessage);
      return;
    }
    try {
      // The picker of Android 12 and older ignores `limit`.
      const images = await imagePicker.pickImages({ limit });
      addImages(images.slice(0, limit));
      setPickerError(images.length > limit ? limitMessage : null);
    } catch (error) {
      setPickerError(
        error.code === 'permission'
          ? t('support.upload.permissionDenied')
          : t('support.upload.pickerFailed'),
      );
    }
  }

  const uploadErrors = uploads
    .filter((upload) => upload.status === 'failed')
    .map(({ image: { fileName }, error }) =>
      t('support.upload.failure', { fileName, reason: getErrorMessage(t, error) }),
    );

  return {
    ...uploadState,
    uploads,
    errorMessage: [pickerError, ...uploadErrors].filter(Boolean).join('\n'),
    pickImages,
    removeUpload(key) {
      setPickerError(null);
      removeUpload(key);
    },
    clearUploads() {
      setPickerError(null);
      clearUploads();
    },
  };
}
