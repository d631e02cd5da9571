import { fitSketchSize, SKETCH_JPEG_QUALITY } from '@/services/device/sketchFormat';
import type { SketchFiles } from '@/services/types';

function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = allowsMultiple;
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

async function convertToDataUrl(file: Blob): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), fitSketchSize(bitmap));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null');
  // JPEG has no alpha channel, so transparent pixels would otherwise become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', SKETCH_JPEG_QUALITY);
}

/** A sketch is a data URL: it is persisted with the queue entry that holds it, and leaves no file to remove. */
export const sketchFiles: SketchFiles = {
  async pick(source, maxCount) {
    const files = await chooseFiles(source === 'gallery' && maxCount > 1);
    if (files.length === 0) return { status: 'cancelled' };
    return { status: 'picked', uris: await Promise.all(files.slice(0, maxCount).map(convertToDataUrl)) };
  },
  async buildUploadPart(uri) {
    const response = await fetch(uri);
    return new File([await response.blob()], 'sketch.jpg', { type: 'image/jpeg' });
  },
  save: (_id, jpegBytes) => convertToDataUrl(new Blob([new Uint8Array(jpegBytes)], { type: 'image/jpeg' })),
  recoverInterruptedPick: async () => [],
  remove: async () => {},
  removeAll: async () => {},
  clearImageCache: async () => {},
};
