import { completeScoredMatch } from '../../../src/domain/matches/lifecycle';
import { buildLiveMatch } from '../../builders/matches';
import { buildGamePoints, buildLog } from '../../builders/scoring';
import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';

/** Builds the records of a 6–1 6–0 win in love games. We served first and won 48 of 52 points. */
export function buildScoredMatchRecords(logOverrides = {}) {
  const log = buildLog(buildGamePoints('utuuuuu uuuuuu'), logOverrides);
  const match = completeScoredMatch(buildLiveMatch(), log, 'win', []);
  return { match: [match], matchLog: [{ ...log, id: match.id }] };
}

/** Opens the only match in which Leo is the partner. */
export async function openMatchDetail() {
  await openTab('Matches');
  await pressButton(/with Leo$/);
}

export async function renderMatchDetail(records) {
  const services = await renderApp({ records });
  await openMatchDetail();
  return services;
}
