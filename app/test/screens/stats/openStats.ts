import type { Match } from '../../../src/domain/matches/types';
import { buildMate } from '../../builders/matches';
import { buildDefaultMates } from '../../builders/players';
import { renderApp } from '../../renderApp';
import { openTab, pressButton, pressByRole } from '../../userActions';

/** Opens a Stats tab on Thursday 7 January 2027. Irene is a second partner beside Leo. */
export async function openStats(
  matches: Match[],
  tab = 'Overview',
  mates = [...buildDefaultMates(), buildMate({ id: 'irene', name: 'Irene' })],
) {
  const services = await renderApp({ records: { match: matches, mate: mates } });
  await openTab('Stats');
  await pressByRole('tab', tab);
  return services;
}

export async function choosePeriod(label: string) {
  await pressButton(/^Period:/);
  await pressByRole('radio', label);
}

export async function chooseFilter(label: string) {
  await pressButton('Filter');
  await pressByRole('radio', label);
  await pressButton(/^Show \d+ Match/);
}
