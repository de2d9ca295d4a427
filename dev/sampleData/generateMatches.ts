import {
  addLocalDays,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../../app/src/domain/calendar/localDate';
import type { CompletedMatch } from '../../app/src/domain/matches/types';
import type { Mate } from '../../app/src/domain/players/types';
import { getMatchSets, getResultFromSets } from '../../app/src/domain/scoring/matchSets';
import type { MatchFormat, MatchLog } from '../../app/src/domain/scoring/types';
import { summarizeMatch } from '../../app/src/domain/statistics/summarizeMatch';
import { createRandom, pickInteger, pickWeighted, type Random } from './random';
import { SAMPLE_OPPONENTS, SAMPLE_PARTNERS, SAMPLE_PLAYER } from './sampleMates';
import { simulateMatch } from './simulateMatch';
import { createShotProfile } from './simulateShots';

const RESULT_ONLY_PROBABILITY = 0.12;
const UNTAGGED_PROBABILITY = 0.08;
const SHORT_BOOKING_PROBABILITY = 0.07;
const COMPETITIVE_PROBABILITY = 0.35;
const SHORT_BOOKING_MS = 60 * 60_000;
const LONG_BOOKING_MS = 135 * 60_000;
/** In this many latest days, the player is stronger and has a better bandeja. */
const RECENT_DAY_COUNT = 90;
const EARLIER_PLAYER_LEVEL = 3.35;
const RECENT_PLAYER_LEVEL = 3.75;
/** What a lead of one level, summed over the pair, adds to the probability of winning a point. */
const POINT_PROBABILITY_PER_LEVEL = 0.03;

const FORMATS: { format: MatchFormat; weight: number }[] = [
  { format: { deuceRule: 'goldenPoint', finalSetFormat: 'full' }, weight: 5 },
  { format: { deuceRule: 'goldenPoint', finalSetFormat: 'superTieBreak' }, weight: 2 },
  { format: { deuceRule: 'starPoint', finalSetFormat: 'full' }, weight: 2 },
  { format: { deuceRule: 'advantage', finalSetFormat: 'superTieBreak' }, weight: 1 },
];

type GeneratorOptions = { seed: number; matchCount: number; dayCount: number; now: Date };

export type SampleMatches = {
  mates: Mate[];
  /** In order of `playedDate`. */
  matches: CompletedMatch[];
  /** A match that was entered by result has no log. */
  logsByMatchId: Record<string, MatchLog>;
};

/** Generates completed matches, spread over the `dayCount` days before the day of `now`. */
export function generateMatches({
  seed,
  matchCount,
  dayCount,
  now,
}: GeneratorOptions): SampleMatches {
  const today = toLocalDate(now);
  const random = createRandom(seed);
  const mates = [...SAMPLE_PARTNERS, ...SAMPLE_OPPONENTS].map(({ mate }) => mate);
  const sample: SampleMatches = { mates, matches: [], logsByMatchId: {} };
  let daysAgo = Infinity;
  for (let matchNumber = 1; matchNumber <= matchCount; matchNumber += 1) {
    const laterMatchCount = matchCount - matchNumber;
    const jitter = laterMatchCount === 0 ? 0 : random();
    const jitteredDaysAgo = 1 + Math.floor(((laterMatchCount + jitter) * dayCount) / matchCount);
    // Two matches on one evening would overlap.
    daysAgo = Math.min(jitteredDaysAgo, daysAgo - 1);
    const { match, log } = generateMatch(random, {
      id: `sample-match-${matchNumber}`,
      playedDate: addLocalDays(today, -daysAgo),
      isRecent: daysAgo <= RECENT_DAY_COUNT,
    });
    sample.matches.push(match);
    if (match.summary) sample.logsByMatchId[match.id] = log;
  }
  return sample;
}

function generateMatch(
  random: Random,
  { id, playedDate, isRecent }: { id: string; playedDate: LocalDate; isRecent: boolean },
): { match: CompletedMatch; log: MatchLog } {
  const partner = pickWeighted(random, SAMPLE_PARTNERS).mate;
  const [firstOpponent, secondOpponent] = pickOpponents(random);
  const ourLevel = (isRecent ? RECENT_PLAYER_LEVEL : EARLIER_PLAYER_LEVEL) + getLevel(partner);
  const theirLevel = getLevel(firstOpponent) + getLevel(secondOpponent);
  const { format } = pickWeighted(random, FORMATS);
  const start = pickEveningStart(random, playedDate);
  const { log, score } = simulateMatch(random, {
    format,
    startMs: start.getTime(),
    maxDurationMs: random() < SHORT_BOOKING_PROBABILITY ? SHORT_BOOKING_MS : LONG_BOOKING_MS,
    pointWinProbability: 0.5 + POINT_PROBABILITY_PER_LEVEL * (ourLevel - theirLevel),
    shotProfile: random() < UNTAGGED_PROBABILITY ? null : createShotProfile(isRecent),
  });
  const match: CompletedMatch = {
    id,
    bookingId: null,
    startAt: start.toISOString(),
    format,
    type: random() < COMPETITIVE_PROBABILITY ? 'competitive' : 'friendly',
    partnerId: partner.id,
    opponentIds: [firstOpponent.id, secondOpponent.id],
    createdAt: start.toISOString(),
    status: 'completed',
    ...getMatchSets(score),
    result: getResultFromSets(score.sets),
    playedDate,
    opponentLevels: [firstOpponent.level, secondOpponent.level],
    summary: random() < RESULT_ONLY_PROBABILITY ? null : summarizeMatch(format, log),
  };
  return { match, log };
}

function pickOpponents(random: Random): [Mate, Mate] {
  const first = pickWeighted(random, SAMPLE_OPPONENTS);
  const others = SAMPLE_OPPONENTS.filter((opponent) => opponent !== first);
  return [first.mate, pickWeighted(random, others).mate];
}

function pickEveningStart(random: Random, playedDate: LocalDate): Date {
  const start = parseLocalDate(playedDate);
  start.setHours(pickInteger(random, 18, 20), pickInteger(random, 0, 1) * 30);
  return start;
}

function getLevel(mate: Mate): number {
  return mate.level ?? SAMPLE_PLAYER.selfLevel;
}
