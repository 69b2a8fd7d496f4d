import { DAY } from '@moving-quotes/core';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addresses } from '../support/samples';
import { serverForFile } from './setup';

const { make, clock, context, runTimers } = await serverForFile();

async function rowsOf(query: ReturnType<typeof sql>) {
  return ((await context.db.execute(query)) as { rows: { text: string }[] }).rows.map(
    ({ text }) => text,
  );
}

/** The rows of every table as text, the job queue's included. */
async function dump() {
  const tables = await rowsOf(
    sql`select format('%I.%I', schemaname, tablename) as text from pg_tables where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  return Promise.all(
    tables.map(async (table) => ({
      table: table.replace('public.', ''),
      text: (await rowsOf(sql`select to_jsonb(t)::text as text from ${sql.raw(table)} t`)).join(),
    })),
  );
}

async function stillStored(values: string[]) {
  const tables = await dump();
  return values.filter((value) => tables.some(({ text }) => text.includes(value)));
}

async function tablesHolding(value: string) {
  return (await dump()).filter(({ text }) => text.includes(value)).map(({ table }) => table);
}

const idOf = (url: string) => url.split('/').at(-1)!;

test("an operator erases a customer from every table, and the review stays as a former user's", async () => {
  const customer = await make.customer('지울이름');
  const photo = await make.upload(customer);
  const request = {
    origin: { ...addresses.gangnam, label: '강남구 지울로 1', detail: '지울호', lat: 37.501234 },
    items: [{ catalogId: 'bed' as const, qty: 1, note: '지울메모' }],
    note: '지울요청',
    photoUrls: [photo],
  };
  const { partner, request: done } = await make.completedJob({ customer, request });
  const review = await customer.call('createReview', {
    body: { requestId: done.id, stars: 5, text: '남아 있어야 하는 후기예요.' },
  });
  await customer.call('reportReview', { id: review.id, body: { reason: '지울신고' } });
  await customer.call('createInquiry', { body: { body: '지울문의', requestId: done.id } });
  const edited = await make.openRequest(customer, request);
  await customer.call('editRequest', { id: edited.id, body: make.requestBody() });
  const dropped = await make.matchedJob({ customer, partner });
  await partner.call('backOut', { id: dropped.request.id, body: { reason: '지울사유' } });
  await customer.call('registerDevice', { body: { token: 'ExponentPushToken[erased]' } });
  const personal = [
    customer.user.phone,
    '지울이름',
    '지울로',
    '지울호',
    '37.501234',
    '지울메모',
    '지울요청',
    '지울사유',
    '지울신고',
    '지울문의',
    idOf(photo),
  ];
  expect(await stillStored(personal)).toEqual(personal);
  expect(await tablesHolding(customer.id)).toEqual(
    expect.arrayContaining(['notices', 'daily_usage']),
  );

  const { id } = await customer.call('deleteAccount');
  expect((await customer.attempt('getMe')).status).toBe(401);
  expect((await partner.call('listPartnerReviews', { id: partner.id })).items).toMatchObject([
    { authorName: 'Former user', text: review.text },
  ]);
  await (await make.operator()).call('finishDeletion', { id });

  expect(await stillStored(personal)).toEqual([]);
  expect(await tablesHolding(customer.id)).toEqual(['deletions', 'requests', 'reviews', 'users']);
  expect((await make.signIn(customer.user.phone)).id).not.toBe(customer.id);
});

test("a sign-in that was never finished leaves its number's hash for a day", async () => {
  const phone = '+821098765432';
  await make.anonymous.call('startPhoneSignIn', { body: { phone } });
  await make.anonymous.attempt('verifyPhoneSignIn', { body: { phone, code: '111111' } });
  expect(await tablesHolding(phone)).toEqual([]);
  expect(await tablesHolding(context.hash(phone))).toEqual(['sign_in_codes', 'wrong_tries']);

  clock.advance(DAY);
  await runTimers();
  expect(await tablesHolding(context.hash(phone))).toEqual([]);
});

test('the timer erases a suspended partner on day 28, and their number stays flagged', async () => {
  const partner = await make.approvedPartner({
    businessName: '지울상호',
    representativeName: '지울대표',
    businessPhone: '02-987-6543',
    permitNo: '지울허가-77',
  });
  const { bizRegNo, submission } = partner.profile;
  const { customer, request } = await make.matchedJob({ partner });
  await make.quote(partner, await make.openRequest(customer), { note: '지울견적' });
  await make.suspend(partner);
  await partner.call('deleteAccount');
  expect((await customer.call('getRequest', { id: request.id })).status).toBe('cancelled');
  const personal = [
    '지울상호',
    '지울대표',
    '지울허가',
    '+8229876543',
    '지울견적',
    bizRegNo,
    ...submission.documents.map(({ url }) => idOf(url)),
  ];

  clock.advance(28 * DAY - 1);
  await runTimers();
  expect(await stillStored(personal)).toEqual(personal);
  clock.advance(1);
  await runTimers();
  expect(await stillStored([...personal, partner.user.phone])).toEqual([]);

  const { profile } = await make.applicant({ bizRegNo });
  expect(
    await (await make.operator()).call('getSubmissionReview', { id: profile.submissionId }),
  ).toMatchObject({ numberFlagged: true, duplicates: [] });
});
