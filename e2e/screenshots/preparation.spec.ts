import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';

import { openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function openFromProfile(page: Page, name: RegExp, parameters: Record<string, string>) {
  await openApp(page, parameters);
  await openTab(page, 'Profile');
  await pressButton(page, name);
}

test('gear locker: newPlayer', async ({ page }) => {
  await openFromProfile(page, /^Gear Locker/, { scenario: 'newPlayer' });
  await captureScreen(page, 'gear-newPlayer', 1);
  await pressButton(page, 'Add Gear');
  await pressButton(page, 'Save');
  await captureScreen(page, 'gear-editor-error', 1);
  await pressButton(page, 'Back');
  await pressByRole(page, 'tab', 'Checklist');
  await captureScreen(page, 'checklist-newPlayer', 1);
});

test('gear locker: season', async ({ page }) => {
  await openFromProfile(page, /^Gear Locker/, { scenario: 'season' });
  await captureScreen(page, 'gear-season', 1);
  await pressButton(page, /Veltora Lágrima/);
  await captureScreen(page, 'gear-editor', 1);
  await pressButton(page, 'Back');

  await pressByRole(page, 'tab', 'Checklist');
  await pressByRole(page, 'checkbox', 'Racket');
  await pressByRole(page, 'checkbox', 'Balls');
  await captureScreen(page, 'checklist-season', 1);
  await pressButton(page, 'Edit Checklist');
  await pressButton(page, 'Remove Towel');
  await captureScreen(page, 'checklist-editor', 1);
  await pressButton(page, 'Add Item');
  await captureScreen(page, 'checklist-item-sheet', 1);
});

test('gear, checklist and reminder of a match: longNames, 12-hour clock', async ({ page }) => {
  await openFromProfile(page, /^Gear Locker/, { scenario: 'longNames', region: 'US' });
  await captureScreen(page, 'gear-longNames', 1);
  await pressButton(page, 'Back');

  await openTab(page, 'Matches');
  await pressButton(page, 'New Match');
  await pressButton(page, /^Opponent 1:/);
  await pressByRole(page, 'radio', /^Ana/);
  await pressButton(page, /^Opponent 2:/);
  await pressByRole(page, 'radio', /^Pablo/);
  await pressButton(page, 'Save Match');
  await pressButton(page, /^Checklist/);
  await captureScreen(page, 'checklist-longNames', 1);
  await pressButton(page, 'Change Match');
  await captureScreen(page, 'checklist-match-sheet', 1);
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Reminder,/);
  await page.getByLabel('Date', { exact: true }).fill(format(addDays(new Date(), 2), 'yyyy-MM-dd'));
  await captureScreen(page, 'reminders-editor-longNames', 1);
  await pressButton(page, 'Save Reminder');
  await openTab(page, 'Profile');
  await pressButton(page, /^Reminders/);
  await captureScreen(page, 'reminders-longNames', 1);
});

test('reminders: newPlayer, notifications denied', async ({ page }) => {
  await openFromProfile(page, /^Reminders/, { scenario: 'newPlayer', notifications: 'denied' });
  await captureScreen(page, 'reminders-denied', 1);
  await pressButton(page, 'Add Reminder');
  await page.getByLabel('Date', { exact: true }).fill('2026-01-01');
  await captureScreen(page, 'reminders-editor-past', 1);
});

test('reminders: season', async ({ page }) => {
  await openFromProfile(page, /^Reminders/, { scenario: 'season' });
  await captureScreen(page, 'reminders-season', 1);
  await pressButton(page, /Every Tue/);
  await captureScreen(page, 'reminders-editor-weekly', 1);
  await pressButton(page, /^Notify me/);
  await captureScreen(page, 'reminders-lead-time-sheet', 1);
});
