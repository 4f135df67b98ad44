import { File, UploadType } from 'expo-file-system';
import { uploadFile } from './uploadFile';

const upload = jest
  .spyOn(File.prototype, 'upload')
  .mockResolvedValue({ status: 200, body: '{}', headers: {} });
const onProgress = jest.fn();

beforeEach(async () => {
  const { signal } = new AbortController();
  await uploadFile({
    url: 'http://127.0.0.1/media',
    uri: 'file:///cache/photo.jpg',
    headers: {},
    signal,
    onProgress,
  });
});

test('a file is sent as the multipart field that the server reads', () => {
  expect(upload.mock.lastCall?.[1]).toMatchObject({ uploadType: UploadType.MULTIPART, fieldName: 'file' });
});

test('sent bytes are reported as a fraction', () => {
  upload.mock.lastCall?.[1]?.onProgress?.({ bytesSent: 100, totalBytes: 400 });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});
