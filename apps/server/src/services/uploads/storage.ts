import { DAY, limits } from '@moving-quotes/core';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { StoredImage } from '../../adapters/images';
import { uploads } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import { lockUser } from '../accounts/users';
import type { Scope, Transaction } from '../context';

const URL_PREFIX = '/uploads/';

export function uploadUrl(id: string): string {
  return URL_PREFIX + id;
}

export async function checkUploadAllowance({ db, now }: Scope, ownerId: string): Promise<void> {
  const today = await db.$count(
    uploads,
    and(eq(uploads.ownerId, ownerId), gt(uploads.createdAt, now() - DAY)),
  );
  if (today >= limits.uploadsPerDay) refuse('too_many_uploads');
}

export async function storeUpload(
  tx: Transaction,
  ownerId: string,
  image: StoredImage,
): Promise<string> {
  await lockUser(tx, ownerId);
  await checkUploadAllowance(tx, ownerId);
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
  const ids = urls.map((url) => url.slice(URL_PREFIX.length));
  const owned = await db
    .update(uploads)
    .set({ attached: true })
    .where(and(eq(uploads.ownerId, ownerId), inArray(uploads.id, ids)))
    .returning({ id: uploads.id });
  const missing = ids.findIndex((id) => !owned.some((upload) => upload.id === id));
  if (missing >= 0) refuse('upload_missing', fieldAt(missing));
}
