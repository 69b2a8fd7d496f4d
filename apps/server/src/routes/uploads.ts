import type { uploadEndpoints } from '@moving-quotes/core';
import type { FastifyRequest } from 'fastify';
import { refuse } from '../errors';
import { readUpload } from '../services/uploads/reading';
import { acceptUpload } from '../services/uploads/intake';
import type { HandlersOf } from './handler';

/** A sender that has gone quiet gives up its place after this long. */
const IDLE_LIMIT = 30_000;

/** The bytes of the field `file`. Nothing is read from the sender until they are asked for. */
async function* fileContent(request: FastifyRequest): AsyncGenerator<Buffer> {
  if (!request.isMultipart()) refuse('unsupported_media_type');
  // The parser would wait for ever on a sender who left while in line.
  if (request.raw.destroyed) refuse('malformed_request');

  let isFound = false;
  request.socket.setTimeout(IDLE_LIMIT);
  try {
    for await (const { fieldname, file } of request.files()) {
      isFound = fieldname === 'file';
      if (isFound) yield* file;
      else file.resume();
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    if (isTooLarge) refuse('upload_too_large', 'file');
    refuse('malformed_request');
  } finally {
    request.socket.setTimeout(0);
  }
  if (!isFound) refuse('required', 'file');
}

export const uploadHandlers: HandlersOf<typeof uploadEndpoints> = {
  createUpload: async ({ context, caller, request }) => ({
    url: await acceptUpload(context, caller.id, fileContent(request)),
  }),
  getUpload: async ({ context, caller, id, query, reply }) => {
    const image = await readUpload(context, caller, id, query.size);
    reply.type('image/jpeg');
    return image;
  },
};
