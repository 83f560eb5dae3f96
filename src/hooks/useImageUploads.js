import uniqueId from 'lodash/uniqueId';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { uploadImage } from '../api/uploadImage';

/**
 * @typedef {object} ImageUpload
 * @property {string} key
 * @property {import('../services/deviceServices').PickedImage} image
 * @property {'uploading' | 'uploaded' | 'failed'} status
 * @property {number} progress From 0 to 1.
 * @property {string} [uploadId]
 * @property {object} [error] Has the shape of an RTK Query error.
 */

/** Uploads picked images and tracks each one. Removal and unmounting abort an upload. */
export function useImageUploads() {
  const dispatch = useDispatch();
  const [uploads, setUploads] = useState([]);
  const [controllersByKey] = useState(() => new Map());

  useEffect(
    () => () => controllersByKey.forEach((controller) => controller.abort()),
    [controllersByKey],
  );

  const updateUpload = (key, changes) =>
    setUploads((current) =>
      current.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)),
    );

  async function startUpload({ key, image }) {
    const controller = new AbortController();
    controllersByKey.set(key, controller);
    updateUpload(key, { status: 'uploading', progress: 0, error: undefined });
    const { data, error } = await dispatch(
      uploadImage(image, {
        signal: controller.signal,
        onProgress: (progress) => updateUpload(key, { progress }),
      }),
    );
    controllersByKey.delete(key);
    if (!controller.signal.aborted) {
      updateUpload(
        key,
        error ? { status: 'failed', error } : { status: 'uploaded', uploadId: data.id },
      );
    }
  }

  function removeUpload(key) {
    controllersByKey.get(key)?.abort();
    setUploads((current) => current.filter((upload) => upload.key !== key));
  }

  return {
    uploads,
    uploadIds: uploads.flatMap((upload) => upload.uploadId ?? []),
    isComplete: uploads.every((upload) => upload.status === 'uploaded'),
    addImages(images) {
      const addedUploads = images.map((image) => ({ key: uniqueId('upload'), image }));
      setUploads((current) => [...current, ...addedUploads]);
      addedUploads.forEach(startUpload);
    },
    retryUpload(key) {
      startUpload(uploads.find((upload) => upload.key === key));
    },
    removeUpload,
    clearUploads: () => uploads.forEach((upload) => removeUpload(upload.key)),
  };
}
