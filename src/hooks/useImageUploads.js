import { useEffect, useId } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  removeDraftUploads,
  removeUpload,
  selectDraftUploads,
  startUpload,
} from '../store/uploadsSlice';

/**
 * Uploads picked images and tracks each one.
 * @param {string} [retainedDraftKey] With it, the uploads continue and remain after unmounting.
 * Without it, unmounting aborts and removes them.
 */
export function useImageUploads(retainedDraftKey) {
  const dispatch = useDispatch();
  const temporaryDraftKey = useId();
  const draftKey = retainedDraftKey ?? temporaryDraftKey;
  const uploads = useSelector((state) => selectDraftUploads(state, draftKey), shallowEqual);

  useEffect(() => {
    return () => dispatch(removeDraftUploads(temporaryDraftKey));
  }, [dispatch, temporaryDraftKey]);

  return {
    uploads,
    uploadIds: uploads.flatMap((upload) => upload.uploadId ?? []),
    isComplete: uploads.every((upload) => upload.status === 'uploaded'),
    addImages: (images) => images.forEach((image) => dispatch(startUpload({ draftKey, image }))),
    retryUpload(key) {
      dispatch(startUpload(uploads.find((upload) => upload.key === key)));
    },
    removeUpload: (key) => dispatch(removeUpload(key)),
    clearUploads: () => dispatch(removeDraftUploads(draftKey)),
  };
}
