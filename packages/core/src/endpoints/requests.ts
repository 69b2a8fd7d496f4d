import { z } from 'zod';
import { jobGroups, quoteSorts } from '../vocabulary';
import { pageOf, pageQuerySchema } from '../wire/common';
import {
  choiceSchema,
  quoteChangesSchema,
  quoteSchema,
  quoteTermsSchema,
  receivedQuoteSchema,
} from '../wire/quote';
import { jobSchema, moveRequestSchema, newRequestSchema } from '../wire/request';
import type { Endpoints } from './endpoint';

export const requestEndpoints = {
  createRequest: {
    method: 'POST',
    path: '/requests',
    summary: 'Post a move; honours an Idempotency-Key header',
    access: ['customer'],
    body: newRequestSchema,
    reply: moveRequestSchema,
  },
  listRequests: {
    method: 'GET',
    path: '/requests',
    summary: "A customer's own requests, newest first, or a partner's feed, best match first",
    access: ['customer', 'partner'],
    query: pageQuerySchema,
    reply: pageOf(moveRequestSchema),
  },
  getRequest: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'A request as the caller may see it',
    access: ['customer', 'partner'],
    reply: moveRequestSchema,
  },
  chooseQuote: {
    method: 'POST',
    path: '/requests/:id/choose',
    summary: 'Choose a quote at the revision that you saw',
    access: ['customer'],
    body: choiceSchema,
    reply: moveRequestSchema,
  },
  cancelRequest: {
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Cancel an open or matched request',
    access: ['customer'],
    reply: moveRequestSchema,
  },
  completeRequest: {
    method: 'POST',
    path: '/requests/:id/complete',
    summary: 'Mark a job that you won as completed',
    access: ['partner'],
    reply: moveRequestSchema,
  },
  listReceivedQuotes: {
    method: 'GET',
    path: '/requests/:id/quotes',
    summary: 'The quotes on your request, without withdrawn ones',
    access: ['customer'],
    query: pageQuerySchema.extend({ sort: z.enum(quoteSorts).default('price') }),
    reply: pageOf(receivedQuoteSchema),
  },
  submitQuote: {
    method: 'POST',
    path: '/requests/:id/quotes',
    summary: 'Quote on a request',
    access: ['partner'],
    body: quoteTermsSchema,
    reply: quoteSchema,
  },
  updateQuote: {
    method: 'PATCH',
    path: '/quotes/:id',
    summary: 'Edit or withdraw your quote',
    access: ['partner'],
    body: quoteChangesSchema,
    reply: quoteSchema,
  },
  listJobs: {
    method: 'GET',
    path: '/quotes',
    summary: 'Your quotes with their requests, newest first',
    access: ['partner'],
    query: pageQuerySchema.extend({ group: z.enum(jobGroups).optional() }),
    reply: pageOf(jobSchema),
  },
} as const satisfies Endpoints;
