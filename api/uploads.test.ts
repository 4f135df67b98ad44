import { createSignedInStore } from '../dev/collectionFixtures';
import { createMemoryServices } from '../dev/createMemoryServices';
import type { Files, LocalFile } from '../services/types';
import { endSession, selectSession, selectToken } from '../store/session';
import { getErrorCode, isConnectionError } from './errors';
import { uploadApi } from './uploads';

const uploadFile = jest.fn<ReturnType<Files['uploadFile']>, Parameters<Files['uploadFile']>>();
const FILE_URI = 'file:///cache/photo.jpg';
let store: ReturnType<typeof createSignedInStore>;

const uploadPhoto = (file: LocalFile = { uri: FILE_URI }) =>
  store.dispatch(uploadApi.endpoints.uploadPhoto.initiate(file));

function stallUntilAborted(): void {
  uploadFile.mockImplementation(
    ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted.')))),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  uploadFile.mockReset().mockResolvedValue({ status: 200, body: '{"url":"/media/photo.webp"}' });
  store = createSignedInStore(
    [],
    createMemoryServices({ files: { uploadFile, pickSpreadsheet: async () => null } }),
  );
});

afterEach(() => jest.useRealTimers());

test('an upload returns the parsed response', async () => {
  expect((await uploadPhoto()).data).toEqual({ url: '/media/photo.webp' });
});

test('an upload carries the session token', async () => {
  await uploadPhoto();
  expect(uploadFile.mock.lastCall?.[0]).toMatchObject({
    url: 'http://127.0.0.1/media',
    uri: FILE_URI,
    headers: { authorization: `Bearer ${selectToken(store.getState())}` },
  });
});

test('progress reaches the caller', async () => {
  const onProgress = jest.fn();
  await uploadPhoto({ uri: FILE_URI, onProgress });
  uploadFile.mock.lastCall?.[0].onProgress?.(0.4);
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('a refusal has the server’s error code', async () => {
  uploadFile.mockResolvedValue({ status: 429, body: '{"error":{"code":"rate_limited"}}' });
  expect(getErrorCode((await uploadPhoto()).error)).toBe('rate_limited');
});

test('a 401 expires the session', async () => {
  uploadFile.mockResolvedValue({ status: 401, body: '{"error":{"code":"unauthorized"}}' });
  await uploadPhoto();
  expect(selectSession(store.getState()).hasExpired).toBe(true);
});

test('an upload that stalls ends as a connection error', async () => {
  stallUntilAborted();
  const upload = uploadPhoto();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(isConnectionError((await upload).error)).toBe(true);
});

test('signing out cancels an upload', async () => {
  stallUntilAborted();
  void uploadPhoto();
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(endSession());
  expect(uploadFile.mock.lastCall?.[0].signal.aborted).toBe(true);
});
