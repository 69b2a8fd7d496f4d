import { limits, storedSize } from '@moving-quotes/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PDF_TYPE, type PickedFile } from './picker';

export type PreparedFile = { uri: string; mimeType: string };

const MOST_BYTES = limits.uploadMegabytes * 1024 ** 2;
const CAMERA_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** A phone's JPEG encoder turns transparency black, so such an image stays a PNG for the server to lay on white. */
async function shrink({ uri, mimeType = '' }: PickedFile): Promise<PreparedFile> {
  const format = CAMERA_TYPES.includes(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
  const editor = ImageManipulator.manipulate(uri);
  // Each of these holds a whole decoded image until it is released.
  const held: { release(): void }[] = [editor];
  try {
    const original = await editor.renderAsync();
    held.push(original);
    const size = storedSize(original);
    const image = size.width < original.width ? await editor.resize(size).renderAsync() : original;
    if (image !== original) held.push(image);
    const saved = await image.saveAsync({ format, compress: 0.8 });
    return { uri: saved.uri, mimeType: `image/${format}` };
  } finally {
    for (const image of held) image.release();
  }
}

/**
 * Makes a picked file fit to send. iOS hands over HEIC, which the server cannot read, and a camera's
 * photo is needlessly large. A saved document goes untouched, so that the server knows the same
 * file from any device.
 */
export async function prepareUpload(
  file: PickedFile,
  kind: 'photo' | 'document',
): Promise<PreparedFile | 'upload_too_large' | 'upload_format'> {
  const { uri, source, mimeType = '', bytes = 0 } = file;
  const fits = bytes <= MOST_BYTES;
  if (mimeType === PDF_TYPE || (source === 'files' && !mimeType.startsWith('image/'))) {
    return fits ? { uri, mimeType: PDF_TYPE } : 'upload_too_large';
  }

  const isSavedDocument = kind === 'document' && source !== 'camera';
  const untouched = ['image/png', 'image/webp', ...(isSavedDocument ? ['image/jpeg'] : [])];
  if (fits && untouched.includes(mimeType)) return { uri, mimeType };
  return shrink(file).catch(() => 'upload_format' as const);
}
