import type { requestEndpoints } from '@moving-quotes/core';
import { readCursor, wholePage } from '../db/paging';
import { submitQuote, updateQuote } from '../services/quotes/bidding';
import { listJobs } from '../services/quotes/own-quotes';
import { listReceivedQuotes } from '../services/quotes/received';
import { getCustomerRequest, listCustomerRequests } from '../services/requests/customer-view';
import { listFeed } from '../services/requests/feed';
import { cancelRequest, chooseQuote, completeRequest } from '../services/requests/outcomes';
import { getPartnerRequest } from '../services/requests/partner-view';
import { postRequest } from '../services/requests/posting';
import type { HandlersOf } from './handler';

export const requestHandlers: HandlersOf<typeof requestEndpoints> = {
  createRequest: ({ context, caller, body, request }) =>
    postRequest(context, caller.id, body, request.headers['idempotency-key']?.toString()),
  listRequests: ({ context, caller, query }) =>
    caller.role === 'customer'
      ? listCustomerRequests(context, caller.id, query.cursor)
      : listFeed(context, caller, query.cursor),
  getRequest: ({ context, caller, id }) =>
    caller.role === 'customer'
      ? getCustomerRequest(context, caller.id, id)
      : getPartnerRequest(context, caller, id),
  chooseQuote: ({ context, caller, id, body }) =>
    context.transaction((tx) => chooseQuote(tx, caller.id, id, body)),
  cancelRequest: ({ context, caller, id }) =>
    context.transaction((tx) => cancelRequest(tx, caller.id, id)),
  completeRequest: ({ context, caller, id }) =>
    context.transaction((tx) => completeRequest(tx, caller.id, id)),

  listReceivedQuotes: async ({ context, caller, id, query }) => {
    // A request's quotes fit one page, so no cursor is ever valid here.
    readCursor(query.cursor, 0);
    return wholePage(await listReceivedQuotes(context, caller.id, id, query.sort));
  },
  submitQuote: ({ context, caller, id, body }) =>
    context.transaction((tx) => submitQuote(tx, caller.id, id, body)),
  updateQuote: ({ context, caller, id, body }) =>
    context.transaction((tx) => updateQuote(tx, caller.id, id, body)),
  listJobs: ({ context, caller, query }) => listJobs(context, caller, query),
};
