import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { files } from '@/tests/fakeFileSystem';

import { sketchFiles } from './sketchFiles';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/fakeFileSystem'));
jest.mock('expo-image', () => ({ Image: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const STORED_URI = 'file:///documents/sketches/a.jpg';

/** Saves each image as the text "<width>x<height>". */
function mockImageSize(originalSize) {
  jest.mocked(ImageManipulator.manipulate).mockImplementation((name) => {
    let size = originalSize;
    async function saveAsync() {
      files.set(`file:///cache/${name}.jpg`, `${size.width}x${size.height}`);
      return { uri: `file:///cache/${name}.jpg` };
    }
    const context = {
      release: jest.fn(),
      renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
      resize(newSize) {
        size = newSize;
        return context;
      },
    };
    return context;
  });
}

beforeEach(() => {
  files.clear();
  mockImageSize({ width: 800, height: 600 });
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: false, assets: [{ uri: 'a' }] });
});

test.each([
  [4000, 3000, '1600x1200'],
  [3000, 4000, '1200x1600'],
  [800, 600, '800x600'],
])('stores a %i by %i photo as %s, outside the cache directory', async (width, height, expectedSize) => {
  mockImageSize({ width, height });

  expect(await sketchFiles.pick('camera', 12)).toEqual({ status: 'picked', uris: [STORED_URI] });
  expect([...files]).toEqual([[STORED_URI, expectedSize]]);
});

test('reports a denied camera permission without opening the camera', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await sketchFiles.pick('camera', 12)).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports the storage permission denied on Android 9', async () => {
  const error = Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(error);

  expect(await sketchFiles.pick('camera', 12)).toEqual({ status: 'denied' });
});

test('reports a cancelled gallery pick', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await sketchFiles.pick('gallery', 12)).toEqual({ status: 'cancelled' });
});

test('keeps maxCount photos when the gallery returns more', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'a' }, { uri: 'b' }] });

  expect(await sketchFiles.pick('gallery', 1)).toEqual({ status: 'picked', uris: [STORED_URI] });
});

test.each([
  [{ canceled: false, assets: [{ uri: 'a' }] }, [STORED_URI]],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' }, []],
  [null, []],
])('recovers the pending result %j as %j', async (pendingResult, expectedUris) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pendingResult);

  expect(await sketchFiles.recoverInterruptedPick()).toEqual(expectedUris);
});

test('uploads a sketch that was queued under an earlier document directory', async () => {
  files.set(STORED_URI, 'JPEG');

  expect(await sketchFiles.buildUploadPart('file:///previous/sketches/a.jpg')).toEqual({
    uri: STORED_URI,
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('rejects the upload of a missing file', async () => {
  await expect(sketchFiles.buildUploadPart(STORED_URI)).rejects.toThrow('a.jpg does not exist');
});

test('remove deletes one sketch and can be repeated', async () => {
  files.set(STORED_URI, 'JPEG').set('file:///documents/sketches/b.jpg', 'JPEG');

  await sketchFiles.remove(STORED_URI);
  await sketchFiles.remove(STORED_URI);

  expect([...files.keys()]).toEqual(['file:///documents/sketches/b.jpg']);
});

test('removeAll deletes the sketches and no other document', async () => {
  files.set(STORED_URI, 'JPEG').set('file:///documents/queue.db', 'SQLite');

  await sketchFiles.removeAll();

  expect([...files.keys()]).toEqual(['file:///documents/queue.db']);
});

test('saves downloaded bytes beside the picked sketches', async () => {
  expect(await sketchFiles.save('a', new Uint8Array([1, 2]))).toBe(STORED_URI);
  expect([...files]).toEqual([[STORED_URI, new Uint8Array([1, 2])]]);
});
