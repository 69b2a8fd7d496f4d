import { emptySchema, pageQuerySchema } from '../wire/common';
import { inboxSchema } from '../wire/notice';
import type { Endpoints } from './endpoint';

export const noticeEndpoints = {
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'Your inbox, newest first',
    access: 'signedIn',
    query: pageQuerySchema,
    reply: inboxSchema,
  },
  markNoticesRead: {
    method: 'POST',
    path: '/notices/:id/read',
    summary: 'Mark a notice and all older ones as read',
    access: 'signedIn',
    reply: emptySchema,
  },
} as const satisfies Endpoints;
