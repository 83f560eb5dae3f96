import { createSlice } from '@reduxjs/toolkit';
import uniqueId from 'lodash/uniqueId';
import { uploadImage } from '../api/uploadImage';
import { signedOut } from './sessionSlice';

/**
 * @typedef {object} ImageUpload
 * @property {string} key
 * @property {string} draftKey Identifies the form or message that the image belongs to.
 * @property {import('../services/deviceServices').PickedImage} image
 * @property {'uploading' | 'uploaded' | 'failed'} status
 * @property {number} progress From 0 to 1.
 * @property {string} [uploadId]
 * @property {object} [error] Has the shape of an RTK Query error.
 */

/** Holds each ImageUpload by its key, in the order in which the images were picked. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    uploadStarted(uploadsByKey, { payload: { key, draftKey, image } }) {
      uploadsByKey[key] = { key, draftKey, image, status: 'uploading', progress: 0 };
    },
    uploadChanged(uploadsByKey, { payload: { key, ...changes } }) {
      // A request can settle after its removal or a sign-out.
      if (key in uploadsByKey) {
        Object.assign(uploadsByKey[key], changes);
      }
    },
    uploadRemoved(uploadsByKey, { payload: key }) {
      delete uploadsByKey[key];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({})),
  selectors: {
    selectDraftUploads: (uploadsByKey, draftKey) =>
      Object.values(uploadsByKey).filter((upload) => upload.draftKey === draftKey),
  },
});

const { uploadStarted, uploadChanged, uploadRemoved } = uploadsSlice.actions;
export const { selectDraftUploads } = uploadsSlice.selectors;

const abortControllersByKey = new Map();

/** Creates a thunk that uploads `image`. With the `key` of a failed upload, it is a retry. */
export const startUpload =
  ({ key = uniqueId('upload'), draftKey, image }) =>
  async (dispatch) => {
    const abortController = new AbortController();
    abortControllersByKey.set(key, abortController);
    dispatch(uploadStarted({ key, draftKey, image }));
    const { data, error } = await dispatch(
      uploadImage(image, {
        signal: abortController.signal,
        onProgress: (progress) => dispatch(uploadChanged({ key, progress })),
      }),
    );
    abortControllersByKey.delete(key);
    const outcome = error ? { status: 'failed', error } : { status: 'uploaded', uploadId: data.id };
    dispatch(uploadChanged({ key, ...outcome }));
  };

export const removeUpload = (key) => (dispatch) => {
  dispatch(uploadRemoved(key));
  abortControllersByKey.get(key)?.abort();
};

export const removeDraftUploads = (draftKey) => (dispatch, getState) => {
  for (const { key } of selectDraftUploads(getState(), draftKey)) {
    dispatch(removeUpload(key));
  }
};
