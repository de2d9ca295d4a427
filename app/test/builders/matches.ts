import { addLocalDays } from '../../src/domain/calendar/localDate';
import type {
  CompletedMatch,
  LiveMatch,
  MatchDetails,
  PlannedMatch,
} from '../../src/domain/matches/types';
import type { Mate } from '../../src/domain/players/types';
import { SHOT_OUTCOMES, SHOT_TYPES, type ShotType } from '../../src/domain/scoring/types';
import type { MatchSummary } from '../../src/domain/statistics/matchSummary';
import { summarizeMatch } from '../../src/domain/statistics/summarizeMatch';
import { buildFormat, buildLog, buildSets, buildShot } from './scoring';

type OutcomeCounts = [winnerCount: number, errorCount: number, inPlayCount?: number];
export type TagCounts = Partial<Record<ShotType, OutcomeCounts>>;

const RESULT_FIELDS: Record<string, Partial<CompletedMatch>> = {
  W: { result: 'win', sets: buildSets('6-3 6-4') },
  L: { result: 'loss', sets: buildSets('3-6 4-6') },
  N: { result: 'none', sets: buildSets('6-3 3-6') },
};

export function buildMate(overrides: Partial<Mate> = {}): Mate {
  return { id: 'leo', name: 'Leo', level: null, note: '', isDeleted: false, ...overrides };
}

function buildMatchDetails(): MatchDetails {
  return {
    id: 'match-1',
    bookingId: null,
    startAt: '2027-01-05T18:00:00.000Z',
    format: buildFormat(),
    type: 'friendly',
    partnerId: 'leo',
    opponentIds: ['ana', 'pablo'],
    createdAt: '2027-01-05T17:00:00.000Z',
  };
}

export function buildPlannedMatch(overrides: Partial<PlannedMatch> = {}): PlannedMatch {
  return { ...buildMatchDetails(), status: 'planned', ...overrides };
}

export function buildLiveMatch(overrides: Partial<LiveMatch> = {}): LiveMatch {
  return { ...buildMatchDetails(), status: 'live', ...overrides };
}

/** Builds a 6–3 6–4 win that was entered by result. `startAt` follows `playedDate`. */
export function buildCompletedMatch(overrides: Partial<CompletedMatch> = {}): CompletedMatch {
  const playedDate = overrides.playedDate ?? '2027-01-05';
  return {
    ...buildMatchDetails(),
    status: 'completed',
    startAt: `${playedDate}T18:00:00.000Z`,
    playedDate,
    result: 'win',
    sets: buildSets('6-3 6-4'),
    unfinishedSet: null,
    opponentLevels: [null, null],
    summary: null,
    ...overrides,
  };
}

/**
 * Builds one match a day from `results`, oldest first: `W` is 6–3 6–4, `L` is 3–6 4–6 and `N` has no
 * result. The ids are `match-1`, `match-2` and so on; `playedDate` is the day of the last one.
 */
export function buildMatchSeries(
  results: string,
  { playedDate = '2027-01-05', ...overrides }: Partial<CompletedMatch> = {},
): CompletedMatch[] {
  return [...results].map((result, index) =>
    buildCompletedMatch({
      id: `match-${index + 1}`,
      playedDate: addLocalDays(playedDate, index + 1 - results.length),
      ...RESULT_FIELDS[result],
      ...overrides,
    }),
  );
}

/** Builds a summary in which every count that is not overridden is zero. */
export function buildSummary(overrides: Partial<MatchSummary> = {}): MatchSummary {
  return { ...summarizeMatch(buildFormat(), buildLog()), ...overrides };
}

/** Builds a summary from tags: `{ smash: [4, 1, 2] }` is 4 winners, 1 error and 2 in play. */
export function buildShotSummary(counts: TagCounts): MatchSummary {
  const shots = SHOT_OUTCOMES.flatMap((outcome, outcomeIndex) =>
    SHOT_TYPES.flatMap((type) =>
      Array.from({ length: counts[type]?.[outcomeIndex] ?? 0 }, () => buildShot(type, outcome)),
    ),
  );
  return summarizeMatch(buildFormat(), buildLog('', { shots }));
}
