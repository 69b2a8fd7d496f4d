import { fileTypeFromBuffer } from 'file-type';
import { reencode, refuseAsUnreadable, weighImage, type StoredImage } from '../../adapters/images';
import { readPdf } from '../../adapters/pdf';
import { withTemporaryFile, type TemporaryFile } from '../../adapters/temporary-file';
import type { Context } from '../context';
import { countTowardsDailyLimit } from '../daily-limits';
import { createFairQueue } from './fair-queue';
import { storeUpload } from './storage';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** PDF readers look this far for the header, and some issuers put bytes before it. */
const PDF_HEADER_REACH = 1024;

// Beyond these, an upload waits unread, so the files on disk stay within 1.5 GB.
const inFlight = createFairQueue({ inAll: 100, perAccount: 4 });
// One light and one heavy file fit in memory together, and an ordinary photo waits for no heavy one.
const lanes = {
  light: createFairQueue({ inAll: 1, perAccount: 1 }),
  heavy: createFairQueue({ inAll: 1, perAccount: 1 }),
};

interface Conversion {
  lane: keyof typeof lanes;
  convert(bytes: Buffer): Promise<StoredImage>;
}

/** Judges a file by its content, whatever it is called. */
async function conversionFor(bytes: Buffer): Promise<Conversion> {
  const type = await fileTypeFromBuffer(bytes).catch(refuseAsUnreadable);
  if (type && IMAGE_TYPES.includes(type.mime)) {
    return {
      lane: await weighImage(bytes),
      convert: (image) => reencode(image).catch(refuseAsUnreadable),
    };
  }
  if (!bytes.subarray(0, PDF_HEADER_REACH).includes('%PDF-')) refuseAsUnreadable();
  return { lane: 'heavy', convert: readPdf };
}

/** Each step reads the file anew, so that a file in line takes no memory. */
async function convertInTurn(ownerId: string, file: TemporaryFile): Promise<StoredImage> {
  const { lane, convert } = await lanes.light(ownerId, () => file.read().then(conversionFor));
  return lanes[lane](ownerId, () => file.read().then(convert));
}

/** Takes in one file, and gives the address of its image. It counts for the day even if refused. */
export async function acceptUpload(
  context: Context,
  ownerId: string,
  content: AsyncIterable<Uint8Array>,
): Promise<string> {
  await context.transaction((tx) => countTowardsDailyLimit(tx, ownerId, 'upload'));
  return inFlight(ownerId, () =>
    withTemporaryFile(async (file) => {
      await file.write(content);
      const image = await convertInTurn(ownerId, file);
      return context.transaction((tx) => storeUpload(tx, ownerId, image));
    }),
  );
}
