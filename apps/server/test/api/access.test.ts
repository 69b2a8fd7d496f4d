import { endpoints, type EndpointName } from '@moving-quotes/core';
import { expect, test } from 'vitest';
import { serverForFile } from './setup';
import { arrangeCalls } from './valid-calls';

const { make, url } = await serverForFile();
const { customer, partner, calls } = await arrangeCalls(make);

/** `customer` and `partner` own the records that the calls name; the others are strangers to them. */
const callers = {
  signedOut: make.anonymous,
  noRole: await make.signIn(),
  customer,
  otherCustomer: await make.customer(),
  operator: await make.operator(),
  notApplied: await make.newPartner(),
  pending: await make.applicant(),
  rejected: await make.reject(await make.applicant()),
  suspended: await make.suspend(await make.approvedPartner()),
  otherPartner: await make.approvedPartner(),
  partner,
};

/** The status for each caller, in the order above. A 400 or 409 means that the call got through. */
const everyone = '200 200 200 200 200 200 200 200 200 200 200';
const signedIn = '401 200 200 200 200 200 200 200 200 200 200';
const operator = '401 403 403 403 200 403 403 403 403 403 403';
const unproven = '400 400 400 400 400 400 400 400 400 400 400';

// prettier-ignore
const table: Record<EndpointName, string> = {
  health:                everyone,
  verifyPhoneSignIn:     '400 400 400 400 400 429 429 429 429 429 429',
  startPhoneSignIn:      everyone,
  listSocialProviders:   everyone,
  startSocialSignIn:     everyone,
  verifySocialSignIn:    unproven,
  authorizeSocialSignIn: unproven,
  returnFromProvider:    '302 302 302 302 302 302 302 302 302 302 302',
  finishSocialSignIn:    unproven,
  getLegalInfo:          everyone,
  getMe:                 signedIn,
  updateMe:              signedIn,
  createInquiry:         signedIn,
  listInquiries:         signedIn,
  listNotices:           signedIn,
  markNoticesRead:       '401 404 404 404 404 404 404 404 404 404 404',
  createUpload:          signedIn,
  searchPlaces:          signedIn,
  reverseGeocode:        signedIn,
  measureRoute:          signedIn,
  listRegions:           signedIn,
  listOutlines:          signedIn,
  getPartner:            signedIn,
  listPartnerReviews:    signedIn,
  reportReview:          signedIn,
  //                      out new own cus op  not pen rej sus par own
  getUpload:             '401 404 200 404 404 404 404 404 404 200 200',
  getVerification:       '401 403 403 403 403 404 200 200 200 200 200',
  updateOffering:        '401 403 403 403 403 404 200 200 403 200 200',
  submitVerification:    '401 403 403 403 403 400 400 400 403 400 200',
  withdrawChange:        '401 403 403 403 403 404 409 409 409 200 200',
  findRepeatedDocuments: '401 403 403 403 403 200 200 200 200 200 200',
  createRequest:         '401 403 200 200 403 403 403 403 403 403 403',
  listRequests:          '401 403 200 200 403 403 200 403 403 200 200',
  getRequest:            '401 403 200 404 403 403 200 403 403 200 200',
  listReceivedQuotes:    '401 403 200 404 403 403 403 403 403 403 403',
  submitQuote:           '401 403 403 403 403 403 403 403 403 200 409',
  updateQuote:           '401 403 403 403 403 403 403 403 403 404 200',
  listJobs:              '401 403 403 403 403 200 200 200 200 200 200',
  chooseQuote:           '401 403 409 404 403 403 403 403 403 403 403',
  cancelRequest:         '401 403 409 404 403 403 403 403 403 403 403',
  completeRequest:       '401 403 403 403 403 403 403 403 403 404 409',
  editRequest:           '401 403 200 404 403 403 403 403 403 403 403',
  reopenRequest:         '401 403 409 404 403 403 403 403 403 403 403',
  confirmMove:           '401 403 409 404 403 403 403 403 403 403 403',
  backOut:               '401 403 403 403 403 403 403 403 403 404 409',
  cancelRequestAsOperator: operator,
  createReview:          '401 403 409 404 403 403 403 403 403 403 403',
  listVerificationQueue: operator,
  getSubmissionReview:   operator,
  approveSubmission:     operator,
  rejectSubmission:      '401 403 403 403 409 403 403 403 403 403 403',
  listDecisions:         operator,
  listPartners:          operator,
  getPartnerProfile:     operator,
  suspendPartner:        operator,
  reinstatePartner:      operator,
  getQueueCounts:        operator,
  listRechecks:          operator,
  recheckPartner:        operator,
  revokePartner:         operator,
  listReviewReports:     operator,
  dismissReport:         operator,
  hideReview:            operator,
  listHiddenReviews:     operator,
  restoreReview:         operator,
  listDeletions:         operator,
  finishDeletion:        operator,
  listOpenInquiries:     operator,
  answerInquiry:         operator,
  signOut:               signedIn,
  registerDevice:        signedIn,
  deleteAccount:         '401 200 200 200 403 200 200 200 200 200 200',
};

test('every route in the contract, and every one served, has a row', async () => {
  const { paths } = (await (await fetch(`${url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, { operationId: string }>>;
  };
  const served = Object.values(paths).flatMap((path) =>
    Object.values(path).map((route) => route.operationId),
  );
  expect(served.sort()).toEqual(Object.keys(table).sort());
  expect(Object.keys(endpoints).sort()).toEqual(served);
});

test.each(Object.entries(table) as [EndpointName, string][])('%s', async (name, row) => {
  const statuses: Record<string, number> = {};
  for (const [kind, caller] of Object.entries(callers)) {
    // These end the session or tie a device to it, so each gets one of its own.
    const needsOwnSession = ['signOut', 'registerDevice'].includes(name) && 'user' in caller;
    const api = needsOwnSession ? await make.signIn(caller.user.phone) : caller;
    statuses[kind] = (await api.attempt(name, calls[name])).status;
    if (needsOwnSession) await api.attempt('signOut');
  }
  const expected = row.split(' ').map(Number);
  expect(statuses).toEqual(
    Object.fromEntries(Object.keys(callers).map((kind, column) => [kind, expected[column]])),
  );
});
