import { addDays, koreanDay, type Day } from '@moving-quotes/core';
import { expect, type Page } from '@playwright/test';
import { pickPhoto } from '../support';
import { button } from './quote';

type End = 'origin' | 'destination';

interface Move {
  origin?: string;
  destination?: string;
  day?: Day;
  /** Names of catalog items and of services, in English. */
  items?: string[];
  wants?: string[];
  photo?: boolean;
}

export const next = (page: Page) => button(page, 'Next').click();

export async function startSmallMove(page: Page) {
  await button(page, 'Start a move').click();
  await page.getByRole('radio', { name: /^Small/ }).click();
}

export async function searchAddress(page: Page, end: End, typed: string) {
  await page.getByRole('button', { name: `Search the ${end}` }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill(typed);
}

/** Takes the first result, on the third floor with an elevator. */
export async function enterAddress(page: Page, end: End, typed: string) {
  await searchAddress(page, end, typed);
  await page.getByTestId('place').first().click();
  const stop = page.getByTestId(end);
  await expect(stop.getByRole('textbox', { name: 'Floor' })).toBeFocused();
  await page.keyboard.insertText('3층');
  await stop.getByRole('radio', { name: 'Yes' }).click();
}

export async function enterAddresses(
  page: Page,
  { origin = '서울 강남구 테헤란로 152', destination = '마포구 월드컵로 212' }: Move = {},
) {
  await enterAddress(page, 'origin', origin);
  await enterAddress(page, 'destination', destination);
  await next(page);
}

/** Picks a day of the month on show, or of the one after it. */
export async function pickDay(page: Page, day: Day) {
  await expect(page.getByTestId('month')).toBeVisible();
  const cell = page.getByTestId(`day-${day}`);
  if (!(await cell.isVisible())) await button(page, 'Next month').click();
  await cell.click();
}

export async function addPhoto(page: Page) {
  await pickPhoto(button(page, 'Add a photo'));
  await expect(button(page, 'Photo 1')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^Uploading/ })).toBeHidden();
}

/** From Home to the Belongings step. */
export async function reachBelongings(page: Page, move: Move = {}) {
  await startSmallMove(page);
  await enterAddresses(page, move);
  await pickDay(page, move.day ?? addDays(koreanDay(Date.now()), 7));
  await page.getByRole('radio', { name: 'Morning' }).click();
  await next(page);
}

/** From Home to the Review step. */
async function reachReview(page: Page, move: Move = {}) {
  const { items = ['Bed', 'Fridge', 'Box'], wants = [], photo = false } = move;
  await reachBelongings(page, move);
  for (const item of items) await button(page, `Add ${item}`).click();
  for (const name of wants) await page.getByRole('checkbox', { name, exact: true }).click();
  if (photo) await addPhoto(page);
  await next(page);
}

/** Waits for the screen of the request that was just posted, and gives its id. */
export async function postedId(page: Page) {
  await page.waitForURL(/\/customer\/requests\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}

/** From Home, posts a move from 강남구 to 마포구 next week, with three items and a photo. */
export async function postMove(page: Page, move: Move = {}) {
  await reachReview(page, { photo: true, ...move });
  await button(page, 'Request quotes').click();
  return postedId(page);
}
