import type { supportEndpoints } from '@moving-quotes/core';
import { answerInquiry, createInquiry, listInquiries } from '../services/support/inquiries';
import { listInquiryQueue } from '../services/support/queue';
import type { HandlersOf } from './handler';

export const supportHandlers: HandlersOf<typeof supportEndpoints> = {
  createInquiry: ({ context, caller, body }) =>
    context.transaction((tx) => createInquiry(tx, caller.id, body)),
  listInquiries: ({ context, caller, query }) => listInquiries(context, caller.id, query.cursor),
  listOpenInquiries: ({ context, query }) => listInquiryQueue(context, query),
  answerInquiry: ({ context, id, body }) =>
    context.transaction((tx) => answerInquiry(tx, id, body.reply)),
};
