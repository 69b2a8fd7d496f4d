import { DAY, limits } from '@moving-quotes/core';
import type { Page } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { builders } from '../apps/server/test/support/builders';
import { startServer } from '../apps/server/test/support/server-process';
import { button } from './flows/quote';
import { DESKTOP } from './flows/verification';
import { addresses, expect, expectAccessible, noWorker, test } from './support';

const NAME = '남궁하늘';
const API = /\/(requests|quotes|partners|notices|admin)\b(?!.*\.js$)/;

const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** From here on the API's calls hang, as on a very slow link, while the socket still hears. */
const stallCalls = (page: Page) =>
  page.route(API, (route) =>
    route.request().isNavigationRequest() ? route.fallback() : undefined,
  );

/** Loads the page again with a socket that never connects, so that it hears of nothing. */
async function deafen(page: Page) {
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.reload();
}

/** Opens a won job from My jobs and goes back, so that the device holds both replies. */
async function saveWonJob(page: Page, requestId: string) {
  await tab(page, 'My jobs').click();
  await page.getByTestId(`job-${requestId}`).getByRole('button').first().click();
  await expect(page).toHaveURL(new RegExp(requestId));
  await expect.poll(() => stored(page)).toMatch(new RegExp(`getRequest.*${NAME}`));
  await page.waitForLoadState('networkidle');
  await page.goBack();
  await expect(shown(page, NAME)).toBeVisible();
}

async function expectDetailsGone(page: Page, phone: string) {
  for (const detail of [NAME, phone, addresses.gangnam.label]) {
    await expect.poll(() => stored(page), { timeout: 10_000 }).not.toContain(detail);
  }
  await expect(page.getByText(NAME)).toHaveCount(0);
}

test.describe("a customer's details leave the mover's device", () => {
  for (const cause of ['suspension', 'cancellation'] as const) {
    test(`as soon as it hears of a ${cause}`, async ({ make, openAs }) => {
      const { customer, partner, request } = await make.matchedJob({
        customer: await make.customer(NAME),
      });
      const page = await openAs(partner, '/', noWorker);
      await saveWonJob(page, request.id);

      await stallCalls(page);
      if (cause === 'suspension') await make.suspend(partner);
      else await customer.call('cancelRequest', { id: request.id });
      await expectDetailsGone(page, customer.user.phone);

      await page.goto(`/partner/requests/${request.id}`);
      await expect(button(page, 'Back')).toBeVisible();
      await expectDetailsGone(page, customer.user.phone);
    });
  }

  test('when only a list tells that the move was cancelled', async ({ make, openAs }) => {
    const { customer, partner, request } = await make.matchedJob({
      customer: await make.customer(NAME),
    });
    const page = await openAs(partner, '/', noWorker);
    await deafen(page);
    await saveWonJob(page, request.id);

    await customer.call('cancelRequest', { id: request.id });
    await page.route(`**/requests/${request.id}`, (route) => route.abort());
    await button(page, 'Refresh').click();

    await expectDetailsGone(page, customer.user.phone);
  });

  test('when their time is up, also offline', async ({ make, openAs }) => {
    const { customer, partner, request } = await make.matchedJob({
      customer: await make.customer(NAME),
    });
    const page = await openAs(partner, '/', noWorker);
    await page.clock.install();
    await page.reload();
    await saveWonJob(page, request.id);
    await page.context().setOffline(true);

    await page.clock.fastForward(8 * DAY);
    await expect(shown(page, NAME)).toBeVisible();
    await page.clock.fastForward((limits.contactDaysAfterCompletion + 2) * DAY);

    await expectDetailsGone(page, customer.user.phone);
  });
});

test('a request that expired while the app was closed opens as expired', async ({ browser }) => {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'saved-data-'));
  let server = await startServer({ env: { DATA_DIR } });
  const page = await browser.newPage(noWorker);
  try {
    const make = builders(server.url);
    const customer = await make.customer();
    const { id } = await make.openRequest(customer);
    const session = JSON.stringify({ token: customer.token, user: customer.user });
    await page.addInitScript((value) => localStorage.setItem('session', value), session);
    await page.routeWebSocket(/socket\.io/, () => undefined);
    await page.goto(`${server.url}/customer/requests/${id}`);
    await expect.poll(() => stored(page)).toContain('getRequest');
    await page.goto('about:blank');

    await server.stop();
    const later = new Date(Date.now() + 3 * DAY);
    const PORT = new URL(server.url).port;
    server = await startServer({ env: { DATA_DIR, PORT, DEMO_NOW: later.toISOString() } });
    await page.clock.setSystemTime(later);
    await page.goto(`${server.url}/customer/requests/${id}`);

    await expect(button(page, 'Post again')).toBeVisible();
  } finally {
    await page.close();
    await server.stop();
    await rm(DATA_DIR, { recursive: true });
  }
});

test('offline, a request shows the quotes that Home lists, or says that they were not saved', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const request = await make.openRequest(customer);
  const page = await openAs(customer, `/customer/requests/${request.id}`, noWorker);
  await expect(shown(page, 'Waiting for quotes')).toBeVisible();
  await button(page, 'Back').click();

  await make.quote(await make.approvedPartner(), request, { priceKrw: 270_000 });
  await expect.poll(() => stored(page)).toMatch(/listReceivedQuotes.*270000/);
  await expect.poll(() => stored(page)).not.toMatch(/quoteCount\W+0/);
  await page.context().setOffline(true);
  await page.getByTestId('request-card').click();
  await expect(shown(page, '270,000').first()).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Back').click();

  await deafen(page);
  await page.getByTestId('request-card').click();
  await expect(page.getByRole('button', { name: /^Choose/ })).toBeEnabled();
  await button(page, 'Back').click();
  await make.quote(await make.approvedPartner(), request, { priceKrw: 260_000 });
  await page.route(`**/requests/${request.id}`, (route) => route.abort());
  await button(page, 'Refresh').click();
  await expect(shown(page, '2 quotes')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByTestId('request-card').click();
  await expect(shown(page, 'Not saved on this device')).toBeVisible();

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^Choose/ })).toHaveCount(2);
});

test('prices that a failed refresh left behind are marked, and mend themselves', async ({
  make,
  openAs,
}) => {
  const [customer, partner] = await Promise.all([make.customer(), make.approvedPartner()]);
  const request = await make.openRequest(customer);
  const quote = await make.quote(partner, request);
  const page = await openAs(customer, `/customer/requests/${request.id}`, noWorker);
  await deafen(page);
  await expect(shown(page, '250,000').first()).toBeVisible();

  await page.route(API, (route) => route.fulfill({ status: 503 }));
  await partner.call('updateQuote', { id: quote.id, body: { priceKrw: 310_000 } });
  await button(page, 'Refresh').click();
  await expect(shown(page, 'Not up to date')).toBeVisible();
  await expect(shown(page, '250,000').first()).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await expect(shown(page, '310,000').first()).toBeVisible({ timeout: 40_000 });
  await expect(shown(page, 'Not up to date')).toHaveCount(0);
});

test("an operator's lists show new items as they arrive, and on returning to them", async ({
  make,
  openAs,
}) => {
  const { customer, partner, request } = await make.completedJob();
  const ask = (body: string) => customer.call('createInquiry', { body: { body } });
  const page = await openAs(await make.operator(), '/operator/inquiries', {
    ...noWorker,
    ...DESKTOP,
  });
  await page.waitForLoadState('networkidle');
  await ask('화면을 보는 중에 온 문의예요.');
  await expect(shown(page, '화면을 보는 중에 온 문의예요.')).toBeVisible();

  await deafen(page);
  for (const name of ['Reports', 'Deletions', 'Queue']) {
    await tab(page, name).click();
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  }
  const text = '자리를 비운 사이에 신고된 후기예요.';
  const body = { requestId: request.id, stars: 1, text };
  const { id } = await customer.call('createReview', { body });
  await partner.call('reportReview', { id, body: { reason: '사실과 달라요.' } });
  await ask('자리를 비운 사이에 온 문의예요.');
  const leaver = await make.customer();
  await leaver.call('deleteAccount');

  await tab(page, 'Reports').click();
  await expect(shown(page, text)).toBeVisible();
  await tab(page, 'Deletions').click();
  await expect(page.getByTestId(`deletion-${leaver.id}`)).toBeVisible();
  await tab(page, 'Inquiries').click();
  await expect(shown(page, '자리를 비운 사이에 온 문의예요.')).toBeVisible();
});

test('signing out offline leaves nothing of the account, and ends the session on reconnecting', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer(NAME);
  const request = await make.openRequest(customer);
  const partner = await make.approvedPartner();
  const page = await openAs(customer, '/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await tab(page, 'Settings').click();
  await page.waitForLoadState('networkidle');
  await make.quote(partner, request);
  await expect(page.getByTestId('toast')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await page.getByTestId('toast').count()).toBe(0);
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
  for (const trace of [NAME, customer.id, request.id]) {
    expect(await stored(page)).not.toContain(trace);
  }

  await page.context().setOffline(false);
  await expect.poll(async () => (await customer.attempt('getMe')).status).toBe(401);
  await expect.poll(() => stored(page)).not.toContain(customer.token);
});
