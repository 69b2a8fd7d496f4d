import { pageOf, pageQuerySchema } from '../wire/common';
import {
  inquiryReplySchema,
  inquirySchema,
  newInquirySchema,
  queuedInquirySchema,
} from '../wire/inquiry';
import type { Endpoints } from './endpoint';

export const supportEndpoints = {
  createInquiry: {
    method: 'POST',
    path: '/inquiries',
    summary: 'Write to customer service, or report a problem with a move',
    access: 'signedIn',
    body: newInquirySchema,
    reply: inquirySchema,
  },
  listInquiries: {
    method: 'GET',
    path: '/inquiries',
    summary: 'Your inquiries and their replies, newest first',
    access: 'signedIn',
    query: pageQuerySchema,
    reply: pageOf(inquirySchema),
  },
  listOpenInquiries: {
    method: 'GET',
    path: '/admin/inquiries',
    summary: 'Open inquiries, oldest first, or answered ones, newest first',
    access: ['operator'],
    query: pageQuerySchema.extend({ status: inquirySchema.shape.status.default('open') }),
    reply: pageOf(queuedInquirySchema),
  },
  answerInquiry: {
    method: 'POST',
    path: '/admin/inquiries/:id/reply',
    summary: 'Answer an inquiry',
    access: ['operator'],
    body: inquiryReplySchema,
    reply: inquirySchema,
  },
} as const satisfies Endpoints;
