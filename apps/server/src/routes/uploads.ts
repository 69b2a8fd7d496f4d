import type { uploadEndpoints } from '@moving-quotes/core';
import type { FastifyRequest } from 'fastify';
import { readPhoto } from '../adapters/images';
import { refuse } from '../errors';
import { readUpload } from '../services/upload-access';
import { checkUploadAllowance, storeUpload } from '../services/uploads/storage';
import type { HandlersOf } from './handler';

/** Spools the photo to disk, so that many large uploads at once do not fill the memory. */
async function receiveFile(request: FastifyRequest): Promise<string> {
  if (!request.isMultipart()) refuse('unsupported_media_type');
  const { files } = await request.saveRequestFiles().catch((error: NodeJS.ErrnoException) => {
    if (error.syscall) throw error;
    return error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? refuse('upload_too_large', 'file')
      : refuse('malformed_request');
  });
  return (
    files.find(({ fieldname }) => fieldname === 'file')?.filepath ?? refuse('required', 'file')
  );
}

export const uploadHandlers: HandlersOf<typeof uploadEndpoints> = {
  createUpload: async ({ context, caller, request }) => {
    await checkUploadAllowance(context, caller.id);
    const image = await readPhoto(await receiveFile(request));
    return { url: await context.transaction((tx) => storeUpload(tx, caller.id, image)) };
  },
  getUpload: async ({ context, caller, id, query, reply }) => {
    const image = await readUpload(context, caller, id, query.size);
    reply.type('image/jpeg');
    return image;
  },
};
