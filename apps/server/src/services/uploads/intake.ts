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
const imageLane = createFairQueue({ inAll: 1, perAccount: 1 });
const pdfLane = createFairQueue({ inAll: 1, perAccount: 1 });

type Kind = 'pdf' | 'light' | 'heavy';

/** Judges a file by its content, whatever it is called. */
async function kindOf(bytes: Buffer): Promise<Kind> {
  const type = await fileTypeFromBuffer(bytes).catch(refuseAsUnreadable);
  if (type && IMAGE_TYPES.includes(type.mime)) return weighImage(bytes);
  return bytes.subarray(0, PDF_HEADER_REACH).includes('%PDF-') ? 'pdf' : refuseAsUnreadable();
}

/** Each step reads the file anew, so that a file in line takes no memory. */
async function convertInTurn(ownerId: string, file: TemporaryFile): Promise<StoredImage> {
  const convertImage = (): Promise<StoredImage> =>
    imageLane(ownerId, () =>
      file.read().then((bytes) => reencode(bytes).catch(refuseAsUnreadable)),
    );

  switch (await imageLane(ownerId, () => file.read().then(kindOf))) {
    case 'pdf':
      return pdfLane(ownerId, () => file.read().then(readPdf));
    case 'light':
      return convertImage();
    // A light image fits in memory beside a PDF. A heavy one fits beside nothing.
    case 'heavy':
      return pdfLane(ownerId, convertImage);
  }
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
