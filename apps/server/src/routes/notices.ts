import type { noticeEndpoints } from '@moving-quotes/core';
import { listNotices, markReadThrough } from '../services/notices/inbox';
import type { HandlersOf } from './handler';

export const noticeHandlers: HandlersOf<typeof noticeEndpoints> = {
  listNotices: ({ context, caller, query }) => listNotices(context, caller.id, query.cursor),
  markNoticesRead: ({ context, caller, id }) => markReadThrough(context, caller.id, id),
};
