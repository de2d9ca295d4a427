import { createInitialScore, isSuperTieBreakAt, type Score } from '../../src/domain/scoring/score';
import type {
  MatchFormat,
  MatchLog,
  SetScore,
  Shot,
  ShotOutcome,
  ShotType,
  Team,
} from '../../src/domain/scoring/types';

const FIRST_POINT_TIMESTAMP_MS = Date.parse('2027-01-05T18:00:00Z');
const POINT_INTERVAL_MS = 30_000;

export function buildFormat(overrides: Partial<MatchFormat> = {}): MatchFormat {
  return { deuceRule: 'goldenPoint', finalSetFormat: 'full', ...overrides };
}

/** Builds a score with us serving. `isTieBreak` follows from the games and the sets. */
export function buildScore({
  deuceRule = 'goldenPoint',
  finalSetFormat = 'full',
  ...overrides
}: Partial<MatchFormat & Omit<Score, 'format' | 'isTieBreak'>> = {}): Score {
  const score = { ...createInitialScore({ deuceRule, finalSetFormat }, 'us'), ...overrides };
  const isSixAll = score.games.us === 6 && score.games.them === 6;
  return { ...score, isTieBreak: isSixAll || isSuperTieBreakAt(score.format, score.sets.length) };
}

/** Parses one team a character, `u` or `t`. Spaces are for the reader. */
export function parseTeams(text: string): Team[] {
  return [...text.replaceAll(' ', '')].map((character) => (character === 'u' ? 'us' : 'them'));
}

/** Builds a log from point winners such as `'uutt u'`, 30 seconds apart, with us serving first. */
export function buildLog(pointWinners = '', overrides: Partial<MatchLog> = {}): MatchLog {
  const points = parseTeams(pointWinners).map((winner, index) => ({
    winner,
    timestampMs: FIRST_POINT_TIMESTAMP_MS + index * POINT_INTERVAL_MS,
  }));
  return { firstServingTeam: 'us', points, shots: [], ...overrides };
}

/** Expands game winners into the point winners of love games: `'ut'` gives `'uuuutttt'`. */
export function buildGamePoints(gameWinners: string): string {
  return [...gameWinners].map((character) => character.repeat(4)).join('');
}

/** Builds sets from text such as `'6-3 4-6'`. */
export function buildSets(text: string): SetScore[] {
  return [...text.matchAll(/(\d+)-(\d+)/g)].map(([, us, them]) => ({
    us: Number(us),
    them: Number(them),
  }));
}

export function buildShot(type: ShotType, outcome: ShotOutcome, pointIndex = 0): Shot {
  return { pointIndex, type, outcome };
}
