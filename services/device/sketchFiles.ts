import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { SketchFiles } from '../types';
import { fitSketchSize, SKETCH_JPEG_QUALITY } from './sketchFormat';

/** The system may empty the cache directory while a sketch is queued, so sketches are stored with the documents. */
function getSketchDirectory(): Directory {
  return new Directory(Paths.document, 'sketches');
}

/** Resolves by file name, because iOS changes the document directory's path when the app is updated. */
function getSketchFile(uri: string): File {
  return new File(getSketchDirectory(), Paths.basename(uri));
}

async function storeSketch(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image has its EXIF rotation applied; the picker's width and height can be swapped or 0.
  const original = await context.renderAsync();
  const resized = await context.resize(fitSketchSize(original)).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: SKETCH_JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();

  getSketchDirectory().create({ idempotent: true });
  const file = getSketchFile(uri);
  await new File(uri).move(file);
  return file.uri;
}

/** Works sequentially, since each decoded photo takes tens of megabytes. */
async function storeSketches(assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> {
  const uris: string[] = [];
  for (const asset of assets) uris.push(await storeSketch(asset.uri));
  return uris;
}

/** Returns null if a permission is denied. */
async function launchCamera(): Promise<ImagePicker.ImagePickerResult | null> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return null;
  try {
    return await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  } catch (error) {
    // Android 9 and older also prompt for the storage permission here.
    if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS') return null;
    throw error;
  }
}

function launchGallery(maxCount: number): Promise<ImagePicker.ImagePickerResult> {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

export const sketchFiles: SketchFiles = {
  async pick(source, maxCount) {
    const result = source === 'camera' ? await launchCamera() : await launchGallery(maxCount);
    if (!result) return { status: 'denied' };
    if (result.canceled) return { status: 'cancelled' };
    // The picker of older Android versions ignores selectionLimit.
    return { status: 'picked', uris: await storeSketches(result.assets.slice(0, maxCount)) };
  },
  async recoverInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result && result.assets ? storeSketches(result.assets) : [];
  },
  async save(id, jpegBytes) {
    getSketchDirectory().create({ idempotent: true });
    const file = getSketchFile(`${id}.jpg`);
    file.write(jpegBytes);
    return file.uri;
  },
  async buildUploadPart(uri) {
    const file = getSketchFile(uri);
    // XMLHttpRequest reports a missing file as a network error, which the write queue would retry without limit.
    if (!file.exists) throw new Error(`Sketch file ${file.name} does not exist`);
    // React Native's FormData takes this descriptor where the DOM types require a Blob.
    return { uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob;
  },
  async remove(uri) {
    const file = getSketchFile(uri);
    if (file.exists) file.delete();
  },
  async removeAll() {
    const directory = getSketchDirectory();
    if (directory.exists) directory.delete();
  },
  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
