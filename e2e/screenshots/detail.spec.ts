import type { Page } from '@playwright/test';

import { openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { scorePoints } from '../support/matches';

const COMPLETED_MATCH_NAME = /^(Won|Lost) .* with /;
const PLANNED_MATCH_NAME = /10:30 .* with /;

async function openMatch(page: Page, scenario: string, name: RegExp) {
  await openApp(page, { scenario });
  await openTab(page, 'Matches');
  await page.getByRole('button', { name }).first().click();
}

async function openSkillEstimate(page: Page, parameters: Record<string, string>) {
  await openApp(page, parameters);
  await openTab(page, 'Stats');
  await pressButton(page, /^Skill level/);
}

for (const scenario of ['season', 'longNames', 'allLosses', 'resultsOnly']) {
  test(`a completed match and its result image: ${scenario}`, async ({ page }) => {
    await openMatch(page, scenario, COMPLETED_MATCH_NAME);
    await captureScreen(
      page,
      `detail-completed-${scenario}`,
      scenario === 'allLosses' ? 1 : undefined,
    );
    await pressButton(page, 'Share Result');
    await captureScreen(page, `detail-image-${scenario}`, 1);
  });
}

for (const scenario of ['season', 'longNames']) {
  test(`a planned match: ${scenario}`, async ({ page }) => {
    await openMatch(page, scenario, PLANNED_MATCH_NAME);
    await captureScreen(page, `detail-planned-${scenario}`);
  });
}

for (const endLabel of ['Finish', 'Discard']) {
  test(`a live match, then after ${endLabel}`, async ({ page }) => {
    await openMatch(page, 'season', PLANNED_MATCH_NAME);
    await pressButton(page, 'Start Scoring');
    await scorePoints(page, 'uutuu');
    await pressButton(page, 'Minimize');
    await captureScreen(page, 'detail-live', 1);
    await pressButton(page, 'Resume Scoring');
    await pressButton(page, 'Finish');
    await pressButton(page, `${endLabel} Match`);
    if (endLabel === 'Finish') await pressButton(page, 'Done');
    await captureScreen(page, `detail-after-${endLabel.toLowerCase()}`, 2);
  });
}

test('the skill estimate of a season', async ({ page }) => {
  await openSkillEstimate(page, { scenario: 'season' });
  await captureScreen(page, 'skill-season');
  await pressByRole(page, 'radio', 'Match');
  await captureScreen(page, 'skill-by-match', 1);
  await pressButton(page, 'About Your Level');
  await captureScreen(page, 'skill-explanation', 1);
});

for (const matchCount of ['3', '5']) {
  test(`the skill estimate after ${matchCount} results`, async ({ page }) => {
    await openSkillEstimate(page, { scenario: 'resultsOnly', matches: matchCount });
    await captureScreen(page, `skill-${matchCount}-results`);
  });
}
