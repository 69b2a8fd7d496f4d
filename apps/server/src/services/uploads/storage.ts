import { and, eq, inArray } from 'drizzle-orm';
import type { StoredImage } from '../../adapters/images';
import { uploads } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import { lockUser } from '../accounts/users';
import type { Transaction } from '../context';

const URL_PREFIX = '/uploads/';

export function uploadUrl(id: string): string {
  return URL_PREFIX + id;
}

export function uploadIdOf(url: string): string {
  return url.slice(URL_PREFIX.length);
}

export async function storeUpload(
  tx: Transaction,
  ownerId: string,
  image: StoredImage,
): Promise<string> {
  await lockUser(tx, ownerId);
  const values = { ...image, ownerId, createdAt: tx.now() };
  return uploadUrl(
    firstOrNotFound(await tx.db.insert(uploads).values(values).returning({ id: uploads.id })).id,
  );
}

/** Keeps uploads for a record. Another person's upload is refused as if it did not exist. */
export async function attachUploads(
  { db }: Transaction,
  ownerId: string,
  urls: string[],
  fieldAt: (index: number) => string,
): Promise<void> {
  if (urls.length === 0) return;
  const ids = urls.map(uploadIdOf);
  const owned = await db
    .update(uploads)
    .set({ attached: true })
    .where(and(eq(uploads.ownerId, ownerId), inArray(uploads.id, ids)))
    .returning({ id: uploads.id });
  const missing = ids.findIndex((id) => !owned.some((upload) => upload.id === id));
  if (missing >= 0) refuse('upload_missing', fieldAt(missing));
}
