import { eq } from 'drizzle-orm';
import type { StoredImage } from '../../adapters/images';
import { uploads } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import { mayReadUpload } from '../access';
import type { Caller } from '../accounts/sessions';
import type { Scope } from '../context';
import { uploadUrl } from './storage';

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
  if (!(await mayReadUpload(scope, caller, { ownerId, url: uploadUrl(id) }))) refuse('not_found');
  return firstOrNotFound(await scope.db.select({ image: uploads[size] }).from(uploads).where(byId))
    .image;
}
