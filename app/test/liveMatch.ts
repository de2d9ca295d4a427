import { screen, within } from '@testing-library/react-native';

import { buildLiveMatch } from './builders/matches';
import { buildLog, parseTeams } from './builders/scoring';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

function buildLiveRecords(log = buildLog(), match = buildLiveMatch()) {
  return { match: [match], matchLog: [{ ...log, id: match.id }] };
}

/** Starts the app with a live match, opens Live Score and returns the services. */
export async function renderLiveScore(log = buildLog(), match = buildLiveMatch()) {
  const services = await renderApp({ records: buildLiveRecords(log, match) });
  await pressButton(/^Resume live match/);
  return services;
}

/** Taps the points of `pointWinners`, such as `'utu'`. */
export async function scorePoints(pointWinners: string) {
  for (const team of parseTeams(pointWinners)) {
    await pressButton(team === 'us' ? 'Point for Us' : 'Point for Them');
  }
}

/** Returns the figures on the two point buttons, such as `30–15`. */
export function readPointScore() {
  return ['Us', 'Them']
    .map((label) => within(screen.getByLabelText(`Point for ${label}`)).getByText(/^(\d+|AD)$/))
    .map((text) => text.props.children)
    .join('–');
}
