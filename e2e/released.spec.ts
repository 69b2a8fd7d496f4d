import type { Page } from '@playwright/test';
import { devices, records, restoreReleased } from '../apps/server/test/released';
import { apiClient } from '../apps/server/test/support/api';
import { startExpo } from '../apps/server/test/support/expo-push';
import { startPostgres } from '../apps/server/test/support/postgres';
import { button } from './flows/quote';
import { postedId } from './flows/request';
import { field, next, send } from './flows/verification';
import { test as base, expect } from './support';

const { people, requests } = records;

const test = base.extend<{ upgrade(who: keyof typeof devices): Promise<Page> }>({
  serverEnv: [
    async ({}, use) => {
      const [postgres, expo] = await Promise.all([startPostgres(), startExpo()]);
      const DATABASE_URL = await restoreReleased(await postgres.createDatabase());
      await use({ ...expo.env, DATABASE_URL, DEMO_NOW: records.now });
      expo.stop();
      await postgres.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  // Opens today's app on a device as the released one left it, and gives the consent that it asks for.
  upgrade: ({ openAs, server }, use) =>
    use(async (who) => {
      const origins = [{ origin: server.url, localStorage: devices[who] }];
      const page = await openAs(null, '/', { storageState: { cookies: [], origins } });
      await page.getByRole('checkbox', { name: 'Agree to all' }).click();
      await button(page, 'Agree and continue').click();
      return page;
    }),
});

test("a customer's released drafts of a move and a review can be sent", async ({
  upgrade,
  server,
}) => {
  const customer = apiClient(server.url, people.customer.token);
  const page = await upgrade('customer');

  await button(page, 'Continue').click();
  await button(page, 'Request quotes').click();
  expect(await customer.call('getRequest', { id: await postedId(page) })).toMatchObject({
    moveType: 'small',
    origin: { label: '서울특별시 강남구 테헤란로 152', floor: 3, hasElevator: true },
    destination: { label: '서울특별시 마포구 월드컵로 212', floor: 3, hasElevator: true },
    moveDate: '2027-03-10',
    timeSlot: 'am',
    items: ['bed', 'fridge', 'box'].map((catalogId) => ({ catalogId, qty: 1 })),
    wants: ['packing'],
    photoUrls: [expect.any(String)],
  });

  await page.goto(`/customer/requests/${requests.completed}`);
  await button(page, 'Write review').click();
  await button(page, 'Post review').click();
  await expect
    .poll(async () => (await customer.call('getRequest', { id: requests.completed })).review)
    .toMatchObject({ stars: 4, text: '예시 초안이에요. 시간을 잘 지키셨어요.' });
});

test("a partner's released draft of an application needs only what is newly asked", async ({
  upgrade,
  server,
}) => {
  const page = await upgrade('newcomer');
  await button(page, 'Continue the draft').click();
  await button(page, 'Send for review').click();
  await field(page, 'Permit number').fill('제2019-0042호');
  await page.getByRole('radio', { name: 'Carrier' }).click();
  for (let step = 1; step < 4; step++) await next(page);
  await send(page);

  const { submission } = await apiClient(server.url, people.newcomer.token).call('getVerification');
  expect(submission).toMatchObject({
    businessName: '예시 초안이사',
    bizRegNo: '6698124867',
    representativeName: '박도윤',
    openedOn: '2019-03-05',
    businessPhone: '+8221234567',
    vehicleType: '1t',
    moveTypes: ['small', 'home'],
    regions: ['11'],
    documents: [{ kind: 'business_registration' }, { kind: 'transport_permit' }],
  });
});
