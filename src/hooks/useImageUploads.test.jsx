import { MAX_UPLOAD_BYTES } from '@daric/trading-rules/uploads';
import { act, screen } from '@testing-library/react-native';
import { buildPickedImage, mockUploadRequests } from '../../test/mockUploadRequests';
import { renderWithProviders } from '../../test/renderWithProviders';
import { getErrorCode } from '../api';
import { selectIsSignedIn, signedOut } from '../store/sessionSlice';
import { useImageUploads } from './useImageUploads';

async function startUpload(image = buildPickedImage()) {
  const requests = mockUploadRequests();
  const hook = {};
  function HookHost() {
    hook.current = useImageUploads();
    return null;
  }
  const { store } = await renderWithProviders(<HookHost />);
  await act(async () => hook.current.addImages([image]));
  return { hook, requests, store };
}

jest.useFakeTimers();

test('reports progress while the upload is incomplete', async () => {
  const { hook, requests } = await startUpload();
  await act(async () => requests[0].reportProgress(0.4));
  expect(hook.current).toMatchObject({ isComplete: false, uploads: [{ progress: 0.4 }] });
});

test('a retry after a network failure yields the upload id', async () => {
  const { hook, requests } = await startUpload();
  await act(async () => requests[0].fail());
  await act(async () => hook.current.retryUpload(hook.current.uploads[0].key));
  await act(async () => requests[1].respond(200, { id: 'upload-1' }));
  expect(hook.current).toMatchObject({ isComplete: true, uploadIds: ['upload-1'] });
});

test('removing an upload aborts its request', async () => {
  const { hook, requests } = await startUpload();
  await act(async () => hook.current.removeUpload(hook.current.uploads[0].key));
  expect(requests[0].isAborted).toBe(true);
  expect(hook.current.uploads).toEqual([]);
});

test('unmounting aborts an upload that has no retainedDraftKey', async () => {
  const { requests } = await startUpload();
  await screen.unmountAsync();
  expect(requests[0].isAborted).toBe(true);
});

test('an upload that finishes after a sign-out is discarded', async () => {
  const { hook, requests, store } = await startUpload();
  await act(async () => store.dispatch(signedOut()));
  await act(async () => requests[0].respond(200, { id: 'upload-1' }));
  expect(hook.current.uploads).toEqual([]);
});

test('times out 15 s after the last progress event', async () => {
  const { hook, requests } = await startUpload();
  await act(async () => jest.advanceTimersByTime(10_000));
  await act(async () => requests[0].reportProgress(0.1));
  await act(async () => jest.advanceTimersByTime(14_999));
  expect(hook.current.uploads[0].status).toBe('uploading');
  await act(async () => jest.advanceTimersByTime(1));
  expect(getErrorCode(hook.current.uploads[0].error)).toBe('timeout');
});

test('status 401 signs the trader out', async () => {
  const { requests, store } = await startUpload();
  await act(async () => requests[0].respond(401, { code: 'invalid_session' }));
  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('refuses an oversized file without sending it', async () => {
  const { hook, requests } = await startUpload(
    buildPickedImage({ sizeBytes: MAX_UPLOAD_BYTES + 1 }),
  );
  expect(getErrorCode(hook.current.uploads[0].error)).toBe('file_too_large');
  expect(requests).toEqual([]);
});
