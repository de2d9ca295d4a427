import { expect, type Page } from '@playwright/test';

import { getVisibleText, openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import {
  choosePlayers,
  failStorageWrites,
  getPointButton,
  saveNewMatch,
  scorePoints,
} from '../support/matches';
import { completeOnboarding } from '../support/onboarding';

async function createFirstMatch(page: Page) {
  await openTab(page, 'Matches');
  await pressButton(page, 'New Match');
  await saveNewMatch(page, { partner: 'Leo', opponents: ['Ana', 'Pablo'] });
}

async function tagShot(page: Page, type: string, outcome: string) {
  await pressButton(page, type);
  await pressByRole(page, 'checkbox', outcome);
}

test('a new player scores a match and finds it in History and Stats', async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page, 'Marta');
  await createFirstMatch(page);

  await test.step('score the first game with tags', async () => {
    await pressButton(page, 'Start Scoring');
    await pressButton(page, 'First serve: Us');
    for (const winner of 'tuuuu') {
      await scorePoints(page, winner);
      await tagShot(page, 'Smash', winner === 'u' ? 'Winner' : 'Error');
    }
  });

  await test.step('restart in the second game', async () => {
    await scorePoints(page, 'utu');
    await page.reload();
    await pressButton(page, 'Resume live match against Ana & Pablo, 1–0 · 30–15');
  });

  await test.step('win the match', async () => {
    await scorePoints(page, `uu${'uuuu'.repeat(4)}tttt${'uuuu'.repeat(6)}`);
    await pressButton(page, 'See Summary');
    await expect(getVisibleText(page, '+75 XP')).toBeVisible();
    await pressButton(page, 'Done');
  });

  await openTab(page, 'Matches');
  await expect(page.getByRole('button', { name: /Ana & Pablo.*6–0 6–1/ })).toBeVisible();
  await openTab(page, 'Stats');
  await expect(getVisibleText(page, '1 won · 0 lost')).toBeVisible();
  await pressByRole(page, 'tab', 'Shots');
  await expect(page.getByRole('button', { name: /Smash.*80%/ }).first()).toBeVisible();
});

test('a result is typed as digits alone', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await pressButton(page, 'New Match');
  await pressByRole(page, 'radio', 'Super tie-break');
  await choosePlayers(page, { opponents: ['Ana', 'Pablo'] });
  await pressButton(page, 'Enter Result');

  await expect(page.getByRole('textbox', { name: 'Set 1, Us' })).toBeFocused();
  await page.keyboard.type('6336108');
  await pressButton(page, 'Save Result');
  await pressButton(page, 'Done');

  await expect(getVisibleText(page, 'Won 6–3 3–6 [10–8]')).toBeVisible();
});

test('the point buttons take the free height of Live Score', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await createFirstMatch(page);

  await pressButton(page, 'Start Scoring');

  expect((await getPointButton(page, 'Us').boundingBox())?.height).toBeGreaterThan(300);
});

test('on a small phone, Live Score fits and its point buttons never move', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { scenario: 'newPlayer' });
  await createFirstMatch(page);
  await pressButton(page, 'Start Scoring');
  const initialBox = await getPointButton(page, 'Us').boundingBox();
  const steps = [
    () => pressButton(page, 'First serve: Us'),
    () => scorePoints(page, 'uuuttt'),
    () => tagShot(page, 'Backhand', 'Error'),
    () => scorePoints(page, 'u'.repeat(45)),
  ];

  for (const runStep of steps) {
    await runStep();
    expect(await getPointButton(page, 'Us').boundingBox()).toEqual(initialBox);
    await expect(page.getByRole('checkbox', { name: 'Error' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Undo' })).toBeInViewport({ ratio: 1 });
  }
});

test('on a small phone, Live Score stays usable below a failed write', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await completeOnboarding(page, 'Marta');
  await createFirstMatch(page);
  await pressButton(page, 'Start Scoring');
  await failStorageWrites(page);

  await scorePoints(page, 'u');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByLabel('Marta & Leo, 0')).toBeInViewport({ ratio: 1 });
  await expect(getPointButton(page, 'Us')).toBeInViewport({ ratio: 1 });
  await expect(getPointButton(page, 'Them')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Undo' })).toBeInViewport({ ratio: 1 });
  expect((await getPointButton(page, 'Us').boundingBox())?.height).toBeGreaterThanOrEqual(128);
});
