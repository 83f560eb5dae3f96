import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api';
import { useImageUploads } from '../../../hooks/useImageUploads';
import { useServices } from '../../../services/ServicesContext';

/** Holds one photo: takes or picks it, and uploads it. */
export function usePhotoSlot({ camera }) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const {
    uploads: [upload],
    addImages,
    retryUpload,
    clearUploads,
  } = useImageUploads();
  const [pickerError, setPickerError] = useState(null);

  async function addPhoto(imagesPromise) {
    setPickerError(null);
    try {
      addImages(await imagesPromise);
    } catch ({ code }) {
      setPickerError(
        t([
          `profile.verification.pickerErrors.${code}`,
          'profile.verification.pickerErrors.others',
        ]),
      );
    }
  }

  return {
    upload,
    error: upload?.error ? getErrorMessage(t, upload.error) : pickerError,
    takePhoto: () => addPhoto(imagePicker.takePhoto({ camera })),
    pickPhoto: () => addPhoto(imagePicker.pickImages({ limit: 1 })),
    retryUpload,
    removePhoto: clearUploads,
  };
}
