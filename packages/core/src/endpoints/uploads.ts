import { z } from 'zod';
import type { Endpoints } from './endpoint';

export const uploadEndpoints = {
  createUpload: {
    method: 'POST',
    path: '/uploads',
    summary: 'Upload a photo or a PDF as the multipart field `file`',
    access: 'signedIn',
    reply: z.object({ url: z.string() }),
  },
  getUpload: {
    method: 'GET',
    path: '/uploads/:id',
    summary: 'Read an upload as JPEG; the pages of a PDF lie one below the other',
    access: 'signedIn',
    query: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
  },
} as const satisfies Endpoints;
