import type { requestEndpoints } from '@moving-quotes/core';
import { readCursor, wholePage } from '../db/paging';
import { updateQuote } from '../services/quotes/changes';
import { listJobs } from '../services/quotes/own-quotes';
import { listReceivedQuotes } from '../services/quotes/received';
import { submitQuote } from '../services/quotes/submitting';
import {
  backOut,
  cancelAsOperator,
  completeRequest,
  confirmMove,
  reopenRequest,
} from '../services/requests/bookings';
import { getCustomerRequest, listCustomerRequests } from '../services/requests/customer-view';
import { editRequest } from '../services/requests/editing';
import { listFeed } from '../services/requests/feed';
import { cancelRequest, chooseQuote } from '../services/requests/outcomes';
import { getPartnerRequest } from '../services/requests/partner-view';
import { postRequest } from '../services/requests/posting';
import type { HandlersOf } from './handler';

export const requestHandlers: HandlersOf<typeof requestEndpoints> = {
  createRequest: ({ context, caller, body, request }) =>
    postRequest(context, caller.id, body, request.headers['idempotency-key']?.toString()),
  listRequests: ({ context, caller, query, reply }) => {
    if (caller.role === 'customer') return listCustomerRequests(context, caller.id, query.cursor);
    reply.type('application/json; charset=utf-8');
    return listFeed(context, caller, query);
  },
  getRequest: ({ context, caller, id }) =>
    caller.role === 'customer'
      ? getCustomerRequest(context, caller.id, id)
      : getPartnerRequest(context, caller, id),
  editRequest: ({ context, caller, id, body }) => editRequest(context, caller.id, id, body),
  chooseQuote: ({ context, caller, id, body }) =>
    context.transaction((tx) => chooseQuote(tx, caller.id, id, body)),
  cancelRequest: ({ context, caller, id }) =>
    context.transaction((tx) => cancelRequest(tx, caller.id, id)),
  completeRequest: ({ context, caller, id }) =>
    context.transaction((tx) => completeRequest(tx, caller.id, id)),

  reopenRequest: ({ context, caller, id }) =>
    context.transaction((tx) => reopenRequest(tx, caller.id, id)),
  confirmMove: ({ context, caller, id }) =>
    context.transaction((tx) => confirmMove(tx, caller.id, id)),
  backOut: ({ context, caller, id, body }) =>
    context.transaction((tx) => backOut(tx, caller.id, id, body.reason)),
  cancelRequestAsOperator: ({ context, id, body }) =>
    context.transaction((tx) => cancelAsOperator(tx, id, body.reason)),
  listReceivedQuotes: async ({ context, caller, id, query }) => {
    // A request's quotes fit one page, so no cursor is ever valid here.
    readCursor(query.cursor, 0);
    return wholePage(await listReceivedQuotes(context, caller.id, id, query.sort));
  },
  submitQuote: ({ context, caller, id, body }) => submitQuote(context, caller.id, id, body),
  updateQuote: ({ context, caller, id, body }) =>
    context.transaction((tx) => updateQuote(tx, caller.id, id, body)),
  listJobs: ({ context, caller, query }) => listJobs(context, caller, query),
};
