import { expect, test, type Page } from '@playwright/test';

import { readLatestMail } from './api';
import { openTab, pressButton } from './app';

/** An address that no other project uses, since all of them share one server. */
export function createProjectEmail(name: string) {
  return `${name}.${test.info().project.name}@tanteo.test`;
}

/** Completes the open Sign In screen, which submits as soon as the code has six digits. */
export async function completeSignIn(page: Page, email: string) {
  const codeField = page.getByRole('textbox', { name: 'Code', exact: true });
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await pressButton(page, 'Send Code');
  await expect(codeField).toBeVisible();
  const mail = await readLatestMail(email);
  await codeField.fill(mail.text.match(/\d{6}/)[0]);
  await expect(codeField).toBeHidden();
}

export async function openAccount(page: Page) {
  await openTab(page, 'Profile');
  await pressButton(page, /^Account,/);
}

/** Starts signed out, and ends on the Bookings tab of the console. */
export async function openManagerConsole(page: Page, managerEmail: string) {
  await openAccount(page);
  await pressButton(page, 'Sign In');
  await completeSignIn(page, managerEmail);
  await pressButton(page, /^Club Manager Console/);
}
