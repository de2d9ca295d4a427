import { SINGLETON_ID, type RecordLists } from '../../app/src/storage/collections';
import { generateMatches } from './generateMatches';
import { createPreparationRecords } from './preparationRecords';
import { createProgressRecords } from './progressRecords';
import { SAMPLE_PLAYER } from './sampleMates';

const MATCHES_PER_YEAR = 150;
/** Gives a year with 56% wins, a rising level and an insight about the bandeja. */
const DEFAULT_SEED = 218;

export type Season = Partial<RecordLists> &
  Pick<RecordLists, 'profile' | 'mate' | 'match' | 'matchLog'>;

/** Creates the records of a player with `matchCount` matches, three a week, dated back from `now`. */
export function createSeason(
  now: Date,
  matchCount = MATCHES_PER_YEAR,
  seed = DEFAULT_SEED,
): Season {
  const dayCount = Math.ceil((matchCount / MATCHES_PER_YEAR) * 365);
  const { mates, matches, logsByMatchId } = generateMatches({ seed, matchCount, dayCount, now });
  const createdAt = matches[0]?.createdAt ?? now.toISOString();

  return {
    profile: [{ ...SAMPLE_PLAYER, id: SINGLETON_ID, hand: 'right', createdAt }],
    mate: mates,
    match: matches,
    matchLog: Object.entries(logsByMatchId).map(([id, log]) => ({ ...log, id })),
    ...createProgressRecords(matches, now),
    ...createPreparationRecords(now),
  };
}
