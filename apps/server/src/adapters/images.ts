import { limits, storedSize } from '@moving-quotes/core';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { refuse } from '../errors';

const THUMB_SIDE = 320;
// Resizing holds whole rows, so a thin strip can fill the memory. This is JPEG's own limit.
const LONGEST_SIDE = 65_535;
// Progressive and interlaced images are held whole; the server must stay under 1 GB beside one.
const MOST_DECODED_BYTES = 500e6;
// A camera photo or a long screenshot is light: it takes little memory and under a second.
const LIGHT_DECODED_BYTES = { streamed: 60e6, heldWhole: 20e6 };

sharp.cache(false);

export interface StoredImage {
  full: Buffer;
  thumb: Buffer;
}

export function refuseAsUnreadable(): never {
  return refuse('upload_format', 'file');
}

function decodedBytes(image: Metadata): number {
  const { format, width, height, channels, depth, chromaSubsampling } = image;
  if (format !== 'jpeg') return width * height * channels * (depth === 'ushort' ? 2 : 1);
  return width * height * 2 * (chromaSubsampling === '4:2:0' ? channels / 2 : channels);
}

function fitsInMemory(image: Metadata): boolean {
  return (
    image.width * image.height <= limits.uploadMegapixels * 1e6 &&
    Math.max(image.width, image.height) <= LONGEST_SIDE &&
    (!image.isProgressive || decodedBytes(image) <= MOST_DECODED_BYTES)
  );
}

/** Judges an image by its header, before any of its pixels are decoded. */
export async function weighImage(bytes: Buffer): Promise<'light' | 'heavy'> {
  const image = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  if (!fitsInMemory(image)) refuse('upload_too_many_pixels', 'file');
  const most = LIGHT_DECODED_BYTES[image.isProgressive ? 'heldWhole' : 'streamed'];
  return decodedBytes(image) <= most ? 'light' : 'heavy';
}

/** Makes the JPEG and its thumbnail, with no tags. */
export async function encode(image: Sharp): Promise<StoredImage> {
  const { data: full, info } = await image
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
  // The middle of a long document may well be blank; its title is at the top.
  const position = info.height > 2 * info.width ? 'top' : 'centre';
  const thumb = await sharp(full)
    .resize(THUMB_SIDE, THUMB_SIDE, { position })
    .jpeg({ quality: 70 })
    .toBuffer();
  return { full, thumb };
}

/** Stores a photo upright and on white. Re-encoding drops every tag, GPS among them. */
export async function reencode(bytes: Buffer): Promise<StoredImage> {
  const image = sharp(bytes, { failOn: 'truncated' });
  const { width, height } = storedSize(await image.metadata());
  const side = Math.max(width, height);
  return encode(
    image
      .autoOrient()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' }),
  );
}
