import { limits, requiredChecks, requiredDocumentKinds } from '@moving-quotes/core';
import { expect, onTestFinished, test } from 'vitest';
import { listen, times } from '../live/harness';
import { startClockedServer } from '../support/clocked-server';
import { addresses } from '../support/samples';
import { expectVerdict, serverForFile } from './setup';

const { make } = await serverForFile();
const terms = { priceKrw: 250_000 };

test.each([
  ['move types', { moveTypes: ['home' as const] }],
  ['regions', { regions: ['26'] }],
])('a partner can neither list, open nor quote a move outside their %s', async (_, offering) => {
  const partner = await make.approvedPartner(offering);
  const customer = await make.customer();
  const { id } = await make.openRequest(customer);

  expect((await partner.call('listRequests')).items).not.toContainEqual(
    expect.objectContaining({ id }),
  );
  await expectVerdict(partner.attempt('getRequest', { id }), '404 not_found');
  await expectVerdict(partner.attempt('submitQuote', { id, body: terms }), '404 not_found');
  expect((await customer.call('listReceivedQuotes', { id })).items).toEqual([]);
});

test('a role is picked once', async () => {
  const customer = await make.customer();
  const pick = (role: string) => customer.attempt('updateMe', { body: { role } });
  await expectVerdict(pick('partner'), '409 role_already_chosen');
  expect((await pick('operator')).status).toBe(400);
  expect((await customer.call('getMe')).role).toBe('customer');
});

test('nothing that a partner can send approves them or ends their suspension', async () => {
  const claims = { verification: 'approved', status: 'approved', checks: requiredChecks };
  const applicant = await make.applicant();
  for (const partner of [applicant, await make.suspend(await make.approvedPartner())]) {
    const { submission, submissionId, verification } = partner.profile;
    await partner.attempt('approveSubmission', { id: submissionId, body: claims });
    await partner.attempt('reinstatePartner', { id: partner.id, body: { reason: '괜찮아요.' } });
    await partner.attempt('updateOffering', { body: { vehicleType: '5t', ...claims } });
    await partner.attempt('submitVerification', { body: { ...submission, ...claims } });
    expect((await partner.call('getVerification')).verification).toBe(verification);
  }
});

test('a move needs both ends in Korea, and takes five photos at most', async () => {
  const customer = await make.customer();
  const post = (changes: object) =>
    customer.attempt('createRequest', { body: make.requestBody(changes) });
  const tokyo = { ...addresses.mapo, label: '도쿄역', lat: 35.68, lon: 139.69 };
  await expectVerdict(post({ origin: tokyo }), '400 outside_korea');
  await expectVerdict(post({ destination: tokyo }), '400 outside_korea');

  const photoUrls = [];
  while (photoUrls.length <= limits.photos) photoUrls.push(await make.upload(customer));
  await expectVerdict(post({ photoUrls }), '400 too_many_photos');
  await expectVerdict(post({ photoUrls: photoUrls.slice(1) }), 'ok');
});

test.each(requiredDocumentKinds)('an application without its %s is refused', async (missing) => {
  const partner = await make.newPartner();
  const body = await make.application(partner);
  body.documents = body.documents.filter(({ kind }) => kind !== missing);
  await expectVerdict(partner.attempt('submitVerification', { body }), `400 ${missing}_missing`);
  await expectVerdict(partner.attempt('getVerification'), '404 not_found');
});

test('calls are limited for each account, and before sign-in for each address', async () => {
  const RATE_LIMIT = 10;
  const server = await startClockedServer({ RATE_LIMIT: String(RATE_LIMIT) });
  onTestFinished(server.close);
  const [busy, other] = [await server.make.signIn(), await server.make.signIn()];

  const replies = await times(RATE_LIMIT + 1, () => busy.attempt('getMe'));
  const refused = replies.filter(({ ok }) => !ok);
  expect(refused).toMatchObject([{ status: 429, body: { code: 'rate_limited' } }]);
  expect(Number(refused[0]!.headers.get('retry-after'))).toBeGreaterThan(0);

  const { anonymous } = server.make;
  await times(RATE_LIMIT, () => anonymous.attempt('listSocialProviders'));
  await expectVerdict(anonymous.attempt('listSocialProviders'), '429 rate_limited');
  await expectVerdict(anonymous.attempt('health'), 'ok');
  await expectVerdict(other.attempt('getMe'), 'ok');
});

test('an account holds a limited number of sockets, and closing one frees its place', async () => {
  const customer = await make.customer();
  const tries = await times(limits.socketsPerAccount + 3, () =>
    listen(customer).catch(() => undefined),
  );
  const open = tries.filter((listener) => listener !== undefined);
  expect(open).toHaveLength(limits.socketsPerAccount);
  await listen(await make.customer());

  open[0]!.socket.close();
  await expect.poll(() => listen(customer)).toBeDefined();
});
