import type { Page } from '@playwright/test';
import { button } from './quote';

export async function signInByPhone(page: Page, phone: string) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await button(page, 'Send code').click();
  await page.getByRole('textbox', { name: 'Verification code' }).fill('000000');
}

export async function pickRole(page: Page, role: 'Customer' | 'Partner', name: string) {
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await button(page, 'Get started').click();
}
