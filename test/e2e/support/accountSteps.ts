import { expect, type Page } from '@playwright/test';

import { readSmsCode } from './data';

/** Requests a code on the sign-in screen and returns the one that the server sent. */
export async function requestSmsCode(page: Page, phone: string): Promise<string> {
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Get code' }).click();
  await expect(page.getByLabel('SMS code')).toBeVisible();
  const code = await readSmsCode(phone);
  if (!code) throw new Error(`No SMS code was sent to ${phone}`);
  return code;
}

export async function submitSmsCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('SMS code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signInByPhone(page: Page, phone: string): Promise<void> {
  await submitSmsCode(page, await requestSmsCode(page, phone));
}

export async function submitInviteCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Invite code').fill(code);
  await page.getByRole('button', { name: 'Find class' }).click();
}

/** Gives the guardian consent and joins the previewed class. */
export async function submitChildName(page: Page, name: string): Promise<void> {
  await page.getByLabel("Child's name").fill(name);
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Join class' }).click();
}

export function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}
