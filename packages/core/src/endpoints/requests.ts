import { z } from 'zod';
import { jobGroups, quoteSorts } from '../vocabulary';
import { emptySchema, pageOf, pageQuerySchema } from '../wire/common';
import {
  choiceSchema,
  newQuoteSchema,
  quoteChangesSchema,
  quoteSchema,
  receivedQuoteSchema,
} from '../wire/quote';
import { newRequestSchema, requestEditSchema } from '../wire/new-request';
import { feedFiltersSchema, jobSchema, moveRequestSchema } from '../wire/request';
import { reasonSchema } from '../wire/verification';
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
    query: pageQuerySchema.extend(feedFiltersSchema.shape),
    reply: pageOf(moveRequestSchema),
  },
  getRequest: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'A request as the caller may see it',
    access: ['customer', 'partner'],
    reply: moveRequestSchema,
  },
  editRequest: {
    method: 'PATCH',
    path: '/requests/:id',
    summary: 'Change an open request, which makes its quotes outdated',
    access: ['customer'],
    body: requestEditSchema,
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
  reopenRequest: {
    method: 'POST',
    path: '/requests/:id/reopen',
    summary: 'Undo an early completion: the move has not happened',
    access: ['customer'],
    reply: moveRequestSchema,
  },
  confirmMove: {
    method: 'POST',
    path: '/requests/:id/confirm',
    summary: 'Say that a move whose outcome is unknown took place',
    access: ['customer'],
    reply: moveRequestSchema,
  },
  backOut: {
    method: 'POST',
    path: '/requests/:id/back-out',
    summary: 'Give up a job that you won, which cancels the move',
    access: ['partner'],
    body: reasonSchema,
    reply: moveRequestSchema,
  },
  cancelRequestAsOperator: {
    method: 'POST',
    path: '/admin/requests/:id/cancel',
    summary: 'Cancel a matched or completed move',
    access: ['operator'],
    body: reasonSchema,
    reply: emptySchema,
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
    body: newQuoteSchema,
    reply: quoteSchema,
  },
  updateQuote: {
    method: 'PATCH',
    path: '/quotes/:id',
    summary: 'Edit, confirm or withdraw your quote',
    access: ['partner'],
    body: quoteChangesSchema,
    reply: quoteSchema,
  },
  listJobs: {
    method: 'GET',
    path: '/quotes',
    summary: 'Your quotes with their requests, newest first or by soonest move',
    access: ['partner'],
    query: pageQuerySchema.extend({
      group: z.enum(jobGroups).optional(),
      sort: z.enum(['newest', 'soonest']).default('newest'),
    }),
    reply: pageOf(jobSchema),
  },
} as const satisfies Endpoints;
