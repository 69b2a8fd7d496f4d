import { limits } from '@moving-quotes/core';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { refuse } from '../errors';

const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
// Enough to read the small print of an A4 certificate.
const FULL_SIDE = 2400;
const THUMB_SIDE = 320;
// Resizing holds whole rows, so a thin strip can fill the memory. This is JPEG's own limit.
const LONGEST_SIDE = 65_535;
// Progressive and interlaced images are held whole; the server must stay under 1 GB beside one.
const MOST_DECODED_BYTES = 500e6;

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

function decodedBytesPerPixel({ format, channels, depth, chromaSubsampling }: Metadata): number {
  if (format !== 'jpeg') return channels * (depth === 'ushort' ? 2 : 1);
  return 2 * (chromaSubsampling === '4:2:0' ? channels / 2 : channels);
}

function fitsInMemory(image: Metadata): boolean {
  const pixels = image.width * image.height;
  return (
    pixels <= limits.uploadMegapixels * 1e6 &&
    Math.max(image.width, image.height) <= LONGEST_SIDE &&
    (!image.isProgressive || pixels * decodedBytesPerPixel(image) <= MOST_DECODED_BYTES)
  );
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
  const metadata = await sharp(file, { limitInputPixels: false }).metadata().catch(unreadable);
  if (!fitsInMemory(metadata)) refuse('upload_too_many_pixels', 'file');
  return oneAtATime(() => reencode(file).catch(unreadable));
}
