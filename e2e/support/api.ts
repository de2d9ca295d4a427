import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';

import { API_PORT } from './ports';

export const API_URL = `http://127.0.0.1:${API_PORT}`;

export async function readLatestMail(email: string) {
  const response = await fetch(`${API_URL}/dev/mail?${new URLSearchParams({ to: email })}`);
  return response.json();
}

/** Creates a club in Madrid without courts or hours, and its manager's account. */
export async function createClub(name: string, managerEmail: string) {
  const response = await fetch(`${API_URL}/dev/clubs`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ name, managerEmail }),
  });
  if (!response.ok) throw new Error(`POST /dev/clubs returned ${response.status}`);
}

/** Leaves the page's API requests unanswered until `page.unrouteAll()`. */
export async function stallRequests(page: Page) {
  await page.route(`${API_URL}/**`, noop);
}

export async function abortRequests(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
}
