import { invariant, range } from 'es-toolkit';

import {
  addLocalDays,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../../app/src/domain/calendar/localDate';
import type { CompletedMatch } from '../../app/src/domain/matches/types';
import { findQualifiedBadges } from '../../app/src/domain/progress/badges';
import { createLoggedSession } from '../../app/src/domain/progress/sessions';
import type { RecordLists } from '../../app/src/storage/collections';
import { JOURNAL_TEXTS } from './journalTexts';
import { createRandom } from './random';

const SEED = 1;
/** Wednesday, as `Date.getDay` counts. */
const LESSON_WEEKDAY = 3;
const RECOVERY_PROBABILITY = 0.3;
/** Days that always have a session: a current streak with today still open, and a longer one. */
const STREAK_DAY_OFFSETS = [...range(-4, 0), ...range(-37, -28)];
const MATCHES_PER_ENTRY = 5;

/** `matches` must be oldest first. */
export function createProgressRecords(
  matches: CompletedMatch[],
  now: Date,
): Pick<RecordLists, 'session' | 'badge' | 'journalEntry'> {
  const sessions = createSessions(matches, toLocalDate(now));
  const journalEntries = createJournalEntries(matches);
  const badges = findQualifiedBadges({ matches, sessions, journalEntries });

  return {
    session: sessions,
    journalEntry: journalEntries,
    badge: badges.map((badge) => ({ ...badge, isAnnounced: true })),
  };
}

/** On days without a match: a weekly lesson, and sometimes recovery on the day after a match. */
function createSessions(matches: CompletedMatch[], today: LocalDate): RecordLists['session'] {
  const random = createRandom(SEED);
  const playedDates = new Set(matches.map((match) => match.playedDate));
  const streakDates = STREAK_DAY_OFFSETS.map((dayOffset) => addLocalDays(today, dayOffset));
  const sessions: RecordLists['session'] = [];

  for (let date = matches[0]?.playedDate ?? today; date < today; date = addLocalDays(date, 1)) {
    if (playedDates.has(date)) continue;
    const isAfterMatch = playedDates.has(addLocalDays(date, -1));
    if (parseLocalDate(date).getDay() === LESSON_WEEKDAY) {
      sessions.push(createLoggedSession('training', date));
    } else if (streakDates.includes(date) || (isAfterMatch && random() < RECOVERY_PROBABILITY)) {
      sessions.push(createLoggedSession(isAfterMatch ? 'recovery' : 'training', date));
    }
  }
  return sessions;
}

function createJournalEntries(matches: CompletedMatch[]): RecordLists['journalEntry'] {
  const entryCounts = { win: 0, loss: 0, none: 0 };

  return matches
    .filter((_match, index) => (index + 1) % MATCHES_PER_ENTRY === 0)
    .map(({ id, result, playedDate, startAt }) => {
      const texts = JOURNAL_TEXTS[result];
      const text = texts[entryCounts[result] % texts.length];
      invariant(text, `JOURNAL_TEXTS has no text for the result "${result}"`);
      entryCounts[result] += 1;
      return {
        ...text,
        id: `${id}-entry`,
        matchId: id,
        createdDate: playedDate,
        updatedAt: startAt,
      };
    });
}
