import { limits } from '@moving-quotes/core';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { refuse } from '../errors';

const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
// Enough to read the small print of an A4 certificate.
const FULL_SIDE = 2400;
const THUMB_SIDE = 320;

// Some encodings are decoded whole, at several bytes a pixel, so images take turns.
const oneAtATime = pLimit(1);
sharp.cache(false);

export interface StoredImage {
  full: Buffer;
  thumb: Buffer;
}

function unreadable(): never {
  return refuse('upload_format', 'file');
}

/** Makes an upright JPEG and its thumbnail. Re-encoding drops every tag, GPS among them. */
export async function reencode(image: string | Buffer): Promise<StoredImage> {
  const full = await sharp(image, { failOn: 'truncated' })
    .autoOrient()
    .resize(FULL_SIDE, FULL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
  const thumb = await sharp(full).resize(THUMB_SIDE, THUMB_SIDE).jpeg({ quality: 70 }).toBuffer();
  return { full, thumb };
}

/** Judges an uploaded file by its content, before any of its pixels are decoded. */
export async function readPhoto(file: string): Promise<StoredImage> {
  const type = await fileTypeFromFile(file).catch(unreadable);
  if (!ACCEPTED_TYPES.includes(type?.mime ?? '')) unreadable();
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (width * height > limits.uploadMegapixels * 1e6) refuse('upload_too_many_pixels', 'file');
  return oneAtATime(() => reencode(file).catch(unreadable));
}
