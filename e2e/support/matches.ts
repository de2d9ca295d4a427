import type { Page } from '@playwright/test';

import { pressButton } from './app';

type Players = { partner?: string; opponents: [string, string] };

/** Picks the mate called `name` for a field of the open Match Editor, or adds the name. */
async function choosePlayer(page: Page, label: string, name: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await nameField.fill(name);
  await nameField.press('Enter');
}

export async function choosePlayers(page: Page, { partner, opponents }: Players) {
  if (partner) await choosePlayer(page, 'Partner', partner);
  await choosePlayer(page, 'Opponent 1', opponents[0]);
  await choosePlayer(page, 'Opponent 2', opponents[1]);
}

/** Completes the open Match Editor, which leads to Match Detail. */
export async function saveNewMatch(page: Page, players: Players) {
  await choosePlayers(page, players);
  await pressButton(page, 'Save Match');
}

export function getPointButton(page: Page, teamLabel: 'Us' | 'Them') {
  return page.getByLabel(`Point for ${teamLabel}`);
}

/** Taps one point on Live Score for each character of `pointWinners`: `u` for us, `t` for them. */
export async function scorePoints(page: Page, pointWinners: string) {
  for (const winner of pointWinners) {
    await getPointButton(page, winner === 'u' ? 'Us' : 'Them').click();
  }
}

/** Types sets such as `'6-3 6-4'` into the open Enter Result screen. */
export async function typeSetScores(page: Page, setsText: string) {
  for (const [index, setText] of setsText.split(' ').entries()) {
    const [us, them] = setText.split('-');
    await page.getByRole('textbox', { name: `Set ${index + 1}, Us` }).fill(us);
    await page.getByRole('textbox', { name: `Set ${index + 1}, Them` }).fill(them);
  }
}

/** Makes every later write fail. A scenario is stored in memory and is not affected. */
export async function failStorageWrites(page: Page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Quota exceeded');
    };
  });
}
