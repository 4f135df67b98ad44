import { photos } from './photos';

const mockSaveAsync = jest.fn(async () => ({ uri: 'file:///cache/converted.jpg', width: 1200, height: 900 }));

const mockRelease = jest.fn();

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      release: mockRelease,
      renderAsync: async () => ({ width: 1200, height: 900, saveAsync: mockSaveAsync, release: mockRelease }),
    }),
  },
}));

beforeEach(() => jest.clearAllMocks());

test('a HEIC photo is saved as JPEG even when it needs no resizing', async () => {
  await photos.convertToJpeg('file:///gallery/IMG_0001.HEIC', { maxDimension: 1600 });
  expect(mockSaveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a conversion releases its context and both bitmaps', async () => {
  await photos.convertToJpeg('file:///gallery/IMG_0001.JPG', { maxDimension: 1600 });
  expect(mockRelease).toHaveBeenCalledTimes(3);
});
