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

/** Those of the given values that any row of any table still holds, the job queue's included. */
async function stillStored(values: string[]) {
  const tables = await rowsOf(
    sql`select format('%I.%I', schemaname, tablename) as text from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const rows = await Promise.all(
    tables.map((table) => rowsOf(sql`select to_jsonb(t)::text as text from ${sql.raw(table)} t`)),
  );
  const everything = rows.flat().join('\n');
  return values.filter((value) => everything.includes(value));
}

const idOf = (url: string) => url.split('/').at(-1)!;

test("an operator erases a customer from every table, and the review stays as a former user's", async () => {
  const customer = await make.customer('지울이름');
  const photo = await make.upload(customer);
  const request = {
    origin: { ...addresses.gangnam, label: '강남구 지울로 1', detail: '지울호', lat: 37.501234 },
    items: [{ catalogId: 'bed' as const, qty: 1, note: '지울메모' }],
    photoUrls: [photo],
  };
  const { partner, request: done } = await make.completedJob({ customer, request });
  const review = await customer.call('createReview', {
    body: { requestId: done.id, stars: 5, text: '남아 있어야 하는 후기예요.' },
  });
  await customer.call('reportReview', { id: review.id, body: { reason: '지울신고' } });
  await customer.call('createInquiry', { body: { body: '지울문의' } });
  await customer.call('registerDevice', { body: { token: 'ExponentPushToken[erased]' } });
  const personal = [
    customer.user.phone,
    '지울이름',
    '지울로',
    '지울호',
    '37.501234',
    '지울메모',
    '지울신고',
    '지울문의',
    idOf(photo),
  ];
  expect(await stillStored(personal)).toEqual(personal);

  const { id } = await customer.call('deleteAccount');
  expect((await customer.attempt('getMe')).status).toBe(401);
  expect((await partner.call('listPartnerReviews', { id: partner.id })).items).toMatchObject([
    { authorName: 'Former user', text: review.text },
  ]);
  await (await make.operator()).call('finishDeletion', { id });

  expect(await stillStored(personal)).toEqual([]);
  expect((await make.signIn(customer.user.phone)).id).not.toBe(customer.id);
});

test('the timer erases a suspended partner on day 28, and their number stays flagged', async () => {
  const partner = await make.approvedPartner({
    businessName: '지울상호',
    representativeName: '지울대표',
    businessPhone: '02-987-6543',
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
