import { MAX_UPLOAD_BYTES } from '@daric/trading-rules/uploads';
import { selectToken, signedOut } from '../store/sessionSlice';
import { REQUEST_TIMEOUT_MS } from './baseQuery';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const FILE_TOO_LARGE_ERROR = {
  status: 413,
  data: { code: 'file_too_large', maxMegabytes: Math.round(MAX_UPLOAD_BYTES / BYTES_PER_MEGABYTE) },
};

/**
 * Resolves with `{ data }` or `{ error }`, as RTK Query does. It uses XMLHttpRequest because `fetch`
 * reports no upload progress. Progress restarts the timeout, so a slow upload can finish.
 */
function postFormData({ url, token, formData, signal, onProgress }) {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    let timeoutId;

    function finishRequest(result) {
      clearTimeout(timeoutId);
      resolve(result);
    }
    function abortRequest(status) {
      finishRequest({ error: { status } });
      request.abort();
    }
    function restartTimeout() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => abortRequest('TIMEOUT_ERROR'), REQUEST_TIMEOUT_MS);
    }

    request.open('POST', url);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.responseType = 'json';
    request.upload.onprogress = ({ loaded, total }) => {
      restartTimeout();
      onProgress(total > 0 ? loaded / total : 0);
    };
    request.onload = () => {
      const { status, response: data } = request;
      finishRequest(status < 300 && data ? { data } : { error: { status, data } });
    };
    request.onerror = () => finishRequest({ error: { status: 'FETCH_ERROR' } });
    signal.addEventListener('abort', () => abortRequest('ABORTED'));
    restartTimeout();
    request.send(formData);
  });
}

/** Creates a thunk that sends a PickedImage to POST /uploads. */
export const uploadImage =
  (image, { signal, onProgress }) =>
  async (dispatch, getState, { config }) => {
    if (image.sizeBytes > MAX_UPLOAD_BYTES) {
      return { error: FILE_TOO_LARGE_ERROR };
    }
    const token = selectToken(getState());
    const formData = new FormData();
    formData.append('file', image.formDataValue);
    const url = `${config.apiUrl}/uploads`;
    const result = await postFormData({ url, token, formData, signal, onProgress });
    if (result.error?.status === 401 && token === selectToken(getState())) {
      dispatch(signedOut());
    }
    return result;
  };
