import { pageOf, pageQuerySchema } from '../wire/common';
import {
  inquiryReplySchema,
  inquirySchema,
  newInquirySchema,
  openInquirySchema,
} from '../wire/inquiry';
import type { Endpoints } from './endpoint';

export const supportEndpoints = {
  createInquiry: {
    method: 'POST',
    path: '/inquiries',
    summary: 'Write to customer service',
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
    summary: 'Unanswered inquiries, oldest first',
    access: ['operator'],
    query: pageQuerySchema,
    reply: pageOf(openInquirySchema),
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
