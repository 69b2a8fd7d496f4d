import { formatPhone } from '@moving-quotes/core';
import type { Page } from '@playwright/test';
import { chooseQuote, compareQuotes, quoteCard, quoteCards } from './flows/comparison';
import { fillInQuote } from './flows/quote';
import { postMove } from './flows/request';
import { pickRole, signInByPhone } from './flows/sign-in';
import {
  apply,
  approve,
  fixPermitAndResubmit,
  rejectPermit,
  verificationStatus,
} from './flows/verification';
import { demoPhones, expect, test, uniquePhone } from './support';

// Settings of its own give this test a server of its own, whose feed holds only the sample moves.
test.use({ serverEnv: { LOG_LEVEL: 'error' } });

const tab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** The feed is by soonest deadline, so the new move comes after the sample ones. */
async function quoteOnNewestMove(page: Page, price: string, leaveOut: string[] = []) {
  await tab(page, 'Requests');
  await page.getByRole('button', { name: 'Refresh' }).click();
  await page
    .getByRole('button', { name: /Gangnam-gu, Seoul.*Mapo-gu, Seoul/ })
    .last()
    .click();
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await fillInQuote(page, price, leaveOut);
  await expect(page.getByTestId('own-quote')).toContainText('Submitted');
}

test('the whole job, through the screens alone', async ({ openAs }) => {
  test.slow();
  const signIn = async (phone: string) => {
    const page = await openAs(null);
    await signInByPhone(page, phone);
    return page;
  };
  const customerPhone = uniquePhone();

  const newcomer = await signIn(uniquePhone());
  const operator = await signIn(demoPhones.operator);
  await test.step('a new partner applies, is rejected for one document, fixes it and is approved', async () => {
    await pickRole(newcomer, 'Partner', '박도윤');
    await apply(newcomer, '새길이사');
    await expect(operator).toHaveURL('/operator');
    await rejectPermit(operator, '새길이사', '허가증 사진이 흐려요.');
    await expect(verificationStatus(newcomer)).toContainText('Rejected');
    await fixPermitAndResubmit(newcomer);
    await approve(operator, '새길이사');
    await expect(verificationStatus(newcomer)).toContainText('Approved');
  });

  const customer = await signIn(customerPhone);
  await test.step('a new customer posts a move with a photo', async () => {
    await pickRole(customer, 'Customer', '김하늘');
    await postMove(customer, { wants: ['Ladder truck'] });
  });

  const rival = await signIn('010-0000-0004');
  await test.step('two partners quote, and the quotes appear without a reload', async () => {
    await quoteOnNewestMove(newcomer, '28만');
    await expect(quoteCard(customer, '새길이사')).toContainText('₩280,000');
    await quoteOnNewestMove(rival, '250,000', ['Ladder truck']);
    await expect(quoteCards(customer)).toHaveCount(2);
    await expect(quoteCard(customer, '샘플 바른용달')).toContainText('Ladder truck');
  });

  await test.step('the customer compares and chooses', async () => {
    const table = await compareQuotes(customer);
    await expect(table).toContainText('₩250,000');
    await chooseQuote(customer, '새길이사');
  });

  await test.step('only the winner sees the phone number', async () => {
    const number = formatPhone(customerPhone);
    await expect(newcomer.getByTestId('customer-contact')).toContainText(number);
    await expect(newcomer.getByText('테헤란로 152')).toBeVisible();
    await expect(rival.getByTestId('own-quote')).toContainText('Lost');
    await expect(rival.locator('body')).not.toContainText(new RegExp(`${number}|테헤란로|김하늘`));
  });
});
