import { addDays, set } from 'date-fns';
import { invariant } from 'es-toolkit';

import type { CompletedMatch, MatchResult, PlannedMatch } from '../../app/src/domain/matches/types';
import { summarizeMatch } from '../../app/src/domain/statistics/summarizeMatch';
import type { RecordLists } from '../../app/src/storage/collections';
import { createSeason, type Season } from './createSeason';
import { createProgressRecords } from './progressRecords';
import { SAMPLE_OPPONENTS, SAMPLE_PARTNERS } from './sampleMates';

const SCENARIOS: Partial<Record<string, (season: Season, now: Date) => Partial<RecordLists>>> = {
  season: addPlannedMatch,
  longNames: (season, now) => lengthenNames(addPlannedMatch(season, now)),
  newPlayer: ({ profile }) => ({ profile }),
  resultsOnly: (season) => ({
    ...mapCompletedMatches(season, (match) => [{ ...match, summary: null }]),
    matchLog: [],
  }),
  noTags: removeShots,
  allWins: (season, now) => filterByResult(season, 'win', now),
  allLosses: (season, now) => filterByResult(season, 'loss', now),
};

export function createScenario(name: string, now: Date, matchCount?: number): Partial<RecordLists> {
  const applyScenario = SCENARIOS[name];
  invariant(
    applyScenario,
    `Unknown scenario "${name}"; use one of ${Object.keys(SCENARIOS).join(', ')}`,
  );
  return applyScenario(createSeason(now, matchCount), now);
}

function addPlannedMatch(season: Season, now: Date): Season {
  const [partner] = SAMPLE_PARTNERS;
  const [firstOpponent, secondOpponent] = SAMPLE_OPPONENTS;
  invariant(partner && firstOpponent && secondOpponent, 'A match needs three sample mates');
  const startAt = set(addDays(now, 2), { hours: 10, minutes: 30, seconds: 0, milliseconds: 0 });
  const plannedMatch: PlannedMatch = {
    id: 'sample-planned-match',
    status: 'planned',
    bookingId: null,
    startAt: startAt.toISOString(),
    format: { deuceRule: 'goldenPoint', finalSetFormat: 'full' },
    type: 'competitive',
    partnerId: partner.mate.id,
    opponentIds: [firstOpponent.mate.id, secondOpponent.mate.id],
    createdAt: now.toISOString(),
  };
  return { ...season, match: [...season.match, plannedMatch] };
}

function lengthenName(name: string): string {
  return `${name} Fernández de Córdoba y Montenegro-Valdés`.slice(0, 40).trim();
}

function lengthenNames(season: Season): Season {
  return {
    ...season,
    profile: season.profile.map((profile) => ({
      ...profile,
      displayName: lengthenName(profile.displayName),
    })),
    mate: season.mate.map((mate) => ({ ...mate, name: lengthenName(mate.name) })),
    gearItem: season.gearItem?.map((item) => ({ ...item, name: lengthenName(item.name) })),
  };
}

function mapCompletedMatches(
  season: Season,
  mapMatch: (match: CompletedMatch) => CompletedMatch[],
): Season {
  const match = season.match.filter((match) => match.status === 'completed').flatMap(mapMatch);
  const matchIds = new Set(match.map(({ id }) => id));
  return { ...season, match, matchLog: season.matchLog.filter(({ id }) => matchIds.has(id)) };
}

/** Badges, sessions and journal entries follow from the matches, so they are created again. */
function filterByResult(season: Season, result: MatchResult, now: Date): Season {
  const filteredSeason = mapCompletedMatches(season, (match) =>
    match.result === result ? [match] : [],
  );
  const matches = filteredSeason.match.filter((match) => match.status === 'completed');
  return { ...filteredSeason, ...createProgressRecords(matches, now) };
}

function removeShots(season: Season): Season {
  const logsById = new Map(season.matchLog.map((log) => [log.id, { ...log, shots: [] }]));
  return mapCompletedMatches({ ...season, matchLog: [...logsById.values()] }, (match) => {
    const log = logsById.get(match.id);
    return [{ ...match, summary: log ? summarizeMatch(match.format, log) : null }];
  });
}
