import { File } from 'expo-file-system';
import { createPhoneServices } from './createPhoneServices';

const mockSaveAsync = jest.fn(async () => ({ uri: 'file:///cache/converted.jpg', width: 1200, height: 900 }));

jest.mock('./NativeMap', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ renderAsync: async () => ({ width: 1200, height: 900, saveAsync: mockSaveAsync }) }),
  },
}));

const { photos, files } = createPhoneServices('http://127.0.0.1');

test('a HEIC photo is saved as JPEG even when it needs no resizing', async () => {
  await photos.convertToJpeg('file:///gallery/IMG_0001.HEIC', { maxDimension: 1600 });
  expect(mockSaveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a picked file is uploaded as a File, because the native fetch refuses {uri, name, type} parts', async () => {
  expect(await files.readUploadPart('file:///cache/converted.jpg')).toBeInstanceOf(File);
});
