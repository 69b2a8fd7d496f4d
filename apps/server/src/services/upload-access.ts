import { gateFor } from '@moving-quotes/core';
import { and, eq, sql } from 'drizzle-orm';
import type { StoredImage } from '../adapters/images';
import { quotes, requests, submissions, uploads } from '../db/schema';
import { firstOrNotFound, refuse } from '../errors';
import type { Caller } from './accounts/sessions';
import type { Scope } from './context';
import { listingColumns } from './requests/listing';
import { mayOpen, ownQuote } from './requests/partner-view';
import { uploadUrl } from './uploads/storage';

/** An upload is open to its owner, and to those who may see a record that it is attached to. */
async function mayRead(
  { db, now }: Scope,
  caller: Caller,
  ownerId: string,
  url: string,
): Promise<boolean> {
  if (caller.id === ownerId) return true;

  if (caller.role === 'operator') {
    const holdsIt = sql`${submissions.application} @> ${JSON.stringify({ documents: [{ url }] })}::jsonb`;
    return (await db.$count(submissions, and(eq(submissions.partnerId, ownerId), holdsIt))) > 0;
  }

  const { partner } = caller;
  if (!partner || !gateFor(partner.verification).seesPhotosAndNotes) return false;
  const rows = await db
    .select({ request: listingColumns, quote: { id: quotes.id } })
    .from(requests)
    .leftJoin(quotes, ownQuote(caller.id))
    .where(and(eq(requests.customerId, ownerId), sql`${requests.move} -> 'photoUrls' ? ${url}`));
  return rows.some(({ request, quote }) => mayOpen(partner, request, quote !== null, now()));
}

export async function readUpload(
  scope: Scope,
  caller: Caller,
  id: string,
  size: keyof StoredImage,
): Promise<Buffer> {
  const byId = eq(uploads.id, id);
  const { ownerId } = firstOrNotFound(
    await scope.db.select({ ownerId: uploads.ownerId }).from(uploads).where(byId),
  );
  if (!(await mayRead(scope, caller, ownerId, uploadUrl(id)))) refuse('not_found');
  return firstOrNotFound(await scope.db.select({ image: uploads[size] }).from(uploads).where(byId))
    .image;
}
