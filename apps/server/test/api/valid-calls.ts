import { requiredChecks, type EndpointName } from '@moving-quotes/core';
import { uploadForm, type AnyCall } from '../support/api';
import type { Builders } from '../support/builders';
import { addresses, sampleImage, uniquePhone } from '../support/samples';

/** One record of each kind, and a well-formed call to every route that names them. */
export async function arrangeCalls(make: Builders) {
  const [customer, partner, applicant, leaver] = await Promise.all([
    make.customer(),
    make.approvedPartner(),
    make.applicant(),
    make.customer(),
  ]);
  const photo = await make.upload(customer);
  const open = await make.openRequest(customer, { photoUrls: [photo] });
  const quote = await make.quote(partner, open);
  const done = (await make.completedJob({ customer, partner })).request;
  const reviewBody = { requestId: done.id, stars: 5, text: '친절하고 꼼꼼하게 옮겨 주셨어요.' };
  const review = await customer.call('createReview', { body: reviewBody });
  const reason = { reason: '확인이 필요해요.' };
  await leaver.call('reportReview', { id: review.id, body: reason });
  const report = (await (await make.operator()).call('listReviewReports')).items.at(-1)!;
  const inquiry = await customer.call('createInquiry', { body: { body: '문의드려요.' } });
  const deletion = await leaver.call('deleteAccount');
  const { submissionId } = applicant.profile;
  const edited = await make.openRequest(customer);
  const spare = await make.matchedJob();
  const terms = {
    priceKrw: 300_000,
    includes: ['packing'],
    note: '메모',
    crew: 2,
    trucks: { type: '1t', count: 1 },
    extraCharges: [{ kind: 'stairs', priceKrw: 20_000 }],
    requestRevision: undefined,
  };
  const move = make.requestBody({
    origin: { ...addresses.gangnam, truckAccess: 'yes' },
    photoUrls: [],
    wants: ['packing'],
    items: [{ catalogId: 'bed', qty: 1, note: '퀸', size: 'queen' }],
    note: '메모',
    homeSizePyeong: 8,
  });
  const page = { query: { cursor: undefined } };

  const calls: Record<EndpointName, AnyCall> = {
    health: {},
    startPhoneSignIn: { body: { phone: uniquePhone() } },
    verifyPhoneSignIn: { body: { phone: uniquePhone(), code: '000000', linkToken: undefined } },
    listSocialProviders: {},
    startSocialSignIn: {},
    verifySocialSignIn: { body: { provider: 'unknown', idToken: 'token' } },
    authorizeSocialSignIn: { body: { provider: 'unknown', returnTo: 'web' } },
    returnFromProvider: { query: { state: 'unknown', code: 'code' } },
    finishSocialSignIn: { body: { ticket: 'ticket', verifier: 'verifier' } },
    getLegalInfo: {},
    signOut: {},
    getMe: {},
    updateMe: {
      body: {
        displayName: '이서준',
        role: undefined,
        consent: undefined,
        notifications: { quotes: true },
      },
    },
    registerDevice: { body: { token: 'ExponentPushToken[device]', language: 'ko' } },
    deleteAccount: {},
    createInquiry: { body: { body: '문의드려요.', requestId: undefined } },
    listInquiries: page,
    listNotices: page,
    markNoticesRead: { id: open.id },
    createUpload: { body: uploadForm(await sampleImage()) },
    getUpload: { id: photo.split('/').at(-1), query: { size: 'thumb' } },
    searchPlaces: { query: { q: '강남구' } },
    reverseGeocode: { query: { lat: 37.5, lon: 127.03 } },
    measureRoute: { query: { from: '37.5,127.03', to: '37.56,126.9' } },
    listRegions: {},
    listOutlines: { query: { region: '11680' } },
    submitVerification: { body: await make.application(partner) },
    getVerification: {},
    withdrawChange: {},
    findRepeatedDocuments: { query: { transport_permit: photo } },
    updateOffering: { body: { vehicleType: '5t', regions: ['11'], moveTypes: ['small'] } },
    getPartner: { id: partner.id },
    listPartnerReviews: { id: partner.id, ...page },
    createReview: { body: reviewBody },
    reportReview: { id: review.id, body: reason },
    createRequest: { body: move },
    editRequest: { id: edited.id, body: { ...move, revision: undefined } },
    listRequests: {
      query: {
        moveType: 'small',
        dateFrom: undefined,
        dateTo: undefined,
        hideQuoted: undefined,
        cursor: undefined,
      },
    },
    getRequest: { id: open.id },
    chooseQuote: { id: open.id, body: { quoteId: quote.id, revision: 99 } },
    cancelRequest: { id: done.id },
    completeRequest: { id: done.id },
    reopenRequest: { id: done.id },
    confirmMove: { id: done.id },
    backOut: { id: done.id, body: reason },
    cancelRequestAsOperator: { id: spare.request.id, body: reason },
    listReceivedQuotes: { id: open.id, query: { sort: 'rating', cursor: undefined } },
    submitQuote: { id: open.id, body: terms },
    updateQuote: { id: quote.id, body: { ...terms, status: undefined, revision: undefined } },
    listJobs: { query: { group: 'quoted', sort: 'soonest', cursor: undefined } },
    listVerificationQueue: page,
    getSubmissionReview: { id: submissionId },
    approveSubmission: { id: submissionId, body: { checks: requiredChecks } },
    rejectSubmission: {
      id: submissionId,
      body: { ...reason, issues: [{ target: 'bizRegNo', code: 'other' }] },
    },
    listDecisions: page,
    listPartners: { query: { q: '한결', verification: 'approved', cursor: undefined } },
    getPartnerProfile: { id: applicant.id },
    suspendPartner: { id: applicant.id, body: reason },
    reinstatePartner: { id: applicant.id, body: reason },
    getQueueCounts: {},
    listRechecks: page,
    recheckPartner: { id: spare.partner.id },
    revokePartner: { id: spare.partner.id, body: reason },
    listReviewReports: { query: { status: 'open', cursor: undefined } },
    dismissReport: { id: report.id },
    hideReview: { id: review.id, body: reason },
    listHiddenReviews: page,
    restoreReview: { id: review.id },
    listDeletions: { query: { status: 'pending', cursor: undefined } },
    finishDeletion: { id: deletion.id },
    listOpenInquiries: { query: { status: 'open', cursor: undefined } },
    answerInquiry: { id: inquiry.id, body: { reply: '답변드려요.' } },
  };
  return { customer, partner, calls };
}
