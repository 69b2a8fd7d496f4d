import { DAY, limits, type EndpointName, type Page } from '@moving-quotes/core';
import { expect, test } from 'vitest';
import type { AnyCall, Api } from '../support/api';
import { demoPhones } from '../support/samples';
import { serverForFile } from './setup';

const { make, clock } = await serverForFile();
const [customer, partner, operator] = await Promise.all([
  make.customer(),
  make.approvedPartner(),
  make.operator(),
]);
const reason = { reason: '확인이 필요해요.' };

/** Ids that each list must hold, one more than fits a page. */
const made: Record<string, string[]> = {};
const note = (list: string, { id }: { id: string }) => (made[list] ??= []).push(id);

for (let turn = 0; turn <= limits.pageSize; turn++) {
  // One move a day stays within the daily limits.
  clock.advance(DAY);
  const { request } = await make.completedJob({ customer, partner });
  note('requests', request);
  const body = { requestId: request.id, stars: 5, text: '친절하고 꼼꼼하게 옮겨 주셨어요.' };
  const review = await customer.call('createReview', { body });
  note('reviews', review);
  await partner.call('reportReview', { id: review.id, body: reason });
  note('inquiries', await customer.call('createInquiry', { body: { body: `문의 ${turn}` } }));
  note('deletions', await (await make.signIn()).call('deleteAccount'));
  note('applicants', await make.applicant());
  note('decided', await make.reject(await make.applicant()));
}

/** Walks a list to its end, and expects each record in it once. */
async function expectWhole(caller: Api, name: EndpointName, ids: string[], call: AnyCall = {}) {
  const pages: Page<object>[] = [];
  do {
    const query = { ...call.query!, cursor: pages.at(-1)?.nextCursor };
    pages.push((await caller.attempt(name, { ...call, query })).body as Page<object>);
  } while (pages.at(-1)!.nextCursor);

  expect(pages[0]!.items, name).toHaveLength(limits.pageSize);
  const rows = pages.flatMap(({ items }) => items.map((item) => JSON.stringify(item)));
  expect(new Set(rows).size, name).toBe(rows.length);
  expect(
    ids.filter((id) => !rows.some((row) => row.includes(id))),
    name,
  ).toEqual([]);
}

test.each<[EndpointName, Api, string, AnyCall?]>([
  ['listRequests', customer, 'requests'],
  ['listJobs', partner, 'requests'],
  ['listJobs', partner, 'requests', { query: { sort: 'soonest' } }],
  ['listNotices', customer, 'requests'],
  ['listInquiries', customer, 'inquiries'],
  ['listPartnerReviews', customer, 'reviews', { id: partner.id }],
  ['listVerificationQueue', operator, 'applicants'],
  ['listDecisions', operator, 'decided'],
  ['listPartners', operator, 'applicants'],
  ['listPartners', operator, 'decided', { query: { verification: 'rejected' } }],
  ['listReviewReports', operator, 'reviews'],
  ['listDeletions', operator, 'deletions'],
  ['listOpenInquiries', operator, 'inquiries'],
])('%s goes on past its first page (%#)', (name, caller, list, call) =>
  expectWhole(caller, name, made[list]!, call),
);

test('the lists of what an operator has dealt with go on past their first page', async () => {
  const { reviews = [], inquiries = [], deletions = [] } = made;
  for (const id of reviews) await operator.call('hideReview', { id, body: reason });
  for (const id of inquiries) await operator.call('answerInquiry', { id, body: { reply: '네.' } });
  for (const id of deletions) await operator.call('finishDeletion', { id });

  await expectWhole(operator, 'listHiddenReviews', reviews);
  await expectWhole(operator, 'listReviewReports', reviews, { query: { status: 'closed' } });
  await expectWhole(operator, 'listOpenInquiries', inquiries, { query: { status: 'answered' } });
  await expectWhole(operator, 'listDeletions', deletions, { query: { status: 'done' } });
});

test('the list of rechecks goes on past its first page', async () => {
  const ids = [];
  while (ids.length <= limits.pageSize) ids.push((await make.approvedPartner()).id);
  clock.advance((limits.recheckDays + 1) * DAY);
  await expectWhole(await make.signIn(demoPhones.operator), 'listRechecks', ids);
});
