import { DAY, requiredChecks } from '@moving-quotes/core';
import { afterAll, describe, expect, test } from 'vitest';
import { records, restoreReleased, type Person } from '.';
import { apiClient } from '../support/api';
import { startClockedServer } from '../support/clocked-server';
import { freshDatabase } from '../support/database';

const DATABASE_URL = await restoreReleased(await freshDatabase());
const server = await startClockedServer({ DATABASE_URL }, Date.parse(records.now));
afterAll(server.close);

const { people, requests } = records;
const as = (person: Person) => apiClient(server.url, people[person].token);
const [customer, mover, operator] = [as('customer'), as('mover'), as('operator')];

/** What may be done to a record follows the rules of today; everything else must stay. */
const withoutActions = (reply: object): object =>
  JSON.parse(JSON.stringify(reply, (key, value) => (key === 'actions' ? undefined : value)));

describe('a released database', () => {
  test.each(records.reads)('answers $name for $who as it did (%#)', async (read) => {
    const { body } = await as(read.who).attempt(read.name, { id: read.id });
    expect(body).toMatchObject(withoutActions(read.reply));
  });

  test('reads what that release never asked as not stated', async () => {
    const id = requests.open;
    expect(await customer.call('getRequest', { id })).toMatchObject({
      homeSizePyeong: null,
      origin: { truckAccess: null },
      items: [{ size: null }, { size: null }],
    });
    expect((await customer.call('listReceivedQuotes', { id })).items).toMatchObject([
      { crew: null, trucks: null, extraCharges: null, outdated: false },
    ]);
    expect((await mover.call('getVerification')).submission).toMatchObject({ permitNo: null });
  });

  test('lists everything, with its pictures', async () => {
    const { items } = await customer.call('listRequests');
    expect(items.map(({ id }) => id).sort()).toEqual(Object.values(requests).sort());
    const feed = await as('rival').call('listRequests');
    const [photo] = feed.items.find(({ id }) => id === requests.open)!.photoUrls;
    expect((await mover.attempt('getUpload', { id: photo!.split('/').at(-1) })).ok).toBe(true);
    expect((await mover.call('listJobs')).items).toHaveLength(6);
    expect((await operator.call('listDecisions')).items).not.toEqual([]);
    for (const { userId: id } of (await operator.call('listPartners')).items)
      await operator.call('getPartnerProfile', { id });
  });

  test('lets its open move be edited, quoted again, booked, completed and reviewed', async () => {
    const id = requests.open;
    await customer.call('editRequest', { id, body: server.make.requestBody() });
    const { id: quoteId, revision } = await server.make.quote(as('rival'), { id });
    await customer.call('chooseQuote', { id, body: { quoteId, revision } });
    await as('rival').call('completeRequest', { id });
    const body = { requestId: id, stars: 5, text: '친절하고 꼼꼼하게 옮겨 주셨어요.' };
    expect(await customer.call('createReview', { body })).toMatchObject({ stars: 5 });
  });

  test('lets its applications be sent again and decided', async () => {
    const { submission } = await as('rejected').call('getVerification');
    await as('rejected').call('submitVerification', { body: submission });
    for (const person of ['applicant', 'rival', 'rejected'] as const) {
      const { submissionId: id } = await as(person).call('getVerification');
      await operator.call('getSubmissionReview', { id });
      await operator.call('approveSubmission', { id, body: { checks: requiredChecks } });
      expect((await as(person).call('getVerification')).verification).toBe('approved');
    }
    const body = { reason: '확인을 마쳤어요.' };
    const reinstated = await operator.call('reinstatePartner', { id: people.suspended.id, body });
    expect(reinstated.verification).toBe('approved');
  });

  test('has its booked move completed by the timers', async () => {
    server.clock.advance(10 * DAY);
    await server.runTimers();
    expect((await customer.call('getRequest', { id: requests.matched })).status).toBe('completed');
  });
});
