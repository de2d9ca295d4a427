import { capitalize, compact } from 'es-toolkit';

import { getResultFromSets } from '../domain/scoring/matchSets';
import { getPointSituation, isChangeOfEnds } from '../domain/scoring/pointSituation';
import {
  countSetsWon,
  DEUCE_POINT_COUNT,
  isSuperTieBreakAt,
  type Score,
} from '../domain/scoring/score';
import { formatCounts, formatSetScore, getPointLabel } from '../domain/scoring/scoreText';
import type { Team } from '../domain/scoring/types';
import { DEUCE_RULE_LABELS, RESULT_LABELS } from './matchLabels';

const TIE_BREAK_LABELS = { tieBreak: 'tie-break', superTieBreak: 'super tie-break' };

export type Announcement = { title: string; detail?: string };

/** `Set 1`, `7–6(5) · Set 2` or `Won 7–6(5) 6–3`. */
export function formatLiveTitle(score: Score): string {
  const setsText = formatFinishedSets(score);
  if (score.matchWinner) return `${RESULT_LABELS[getResultFromSets(score.sets)]} ${setsText}`;
  return compact([setsText, `Set ${score.sets.length + 1}`]).join(' · ');
}

/** The finished sets, the games and the points, as `7–6(5) · 4–3 · 40–40`. */
export function formatLiveScore(score: Score): string {
  const hasGames = !isSuperTieBreakAt(score.format, score.sets.length);
  const { us, them } = getPointLabels(score);
  return compact([
    formatFinishedSets(score),
    hasGames && formatCounts(score.games),
    `${us}–${them}`,
  ]).join(' · ');
}

/** Returns the one or two things that matter most before the next point, or `null`. */
export function getAnnouncement(score: Score): Announcement | null {
  if (score.matchWinner) return { title: 'Game, set and match' };
  const situation = getPointSituation(score);
  const [title, detail] = compact([
    situation.decidingPoint ? DEUCE_RULE_LABELS[situation.decidingPoint] : getDeuceLabel(score),
    situation.setPointTeam && (situation.matchPointTeam ? 'match point' : 'set point'),
    situation.breakPointTeam && 'break point',
    isChangeOfEnds(score) && 'change ends',
    situation.tieBreak && TIE_BREAK_LABELS[situation.tieBreak],
  ]);
  return title ? { title: capitalize(title), detail } : null;
}

/** Returns what a screen reader says: the count that last changed, then the announcement. */
export function describeScore(score: Score): string {
  const announcement = getAnnouncement(score);
  const announcementText = compact([announcement?.title, announcement?.detail]).join(', ');
  return compact([describeLatestCount(score), announcementText]).join('. ');
}

function describeLatestCount(score: Score): string {
  const { points, games, sets } = score;
  if (points.us + points.them > 0) return describeCounts(getPointLabels(score));
  if (games.us + games.them > 0 || sets.length === 0) return `Games: ${describeCounts(games)}`;
  return `Sets: ${describeCounts(countSetsWon(sets))}`;
}

function describeCounts({ us, them }: Record<Team, string | number>): string {
  return `Us ${us}, Them ${them}`.replace('AD', 'advantage');
}

/** Every deuce reads 40–40, so with star point the label says which one it is. */
function getDeuceLabel({ points, isTieBreak, format }: Score): string | null {
  if (isTieBreak || points.us !== points.them || points.us < DEUCE_POINT_COUNT) return null;
  if (format.deuceRule !== 'starPoint') return 'deuce';
  return points.us === DEUCE_POINT_COUNT ? 'first deuce' : 'second deuce';
}

function getPointLabels(score: Score): Record<Team, string> {
  return { us: getPointLabel(score, 'us'), them: getPointLabel(score, 'them') };
}

function formatFinishedSets({ sets }: Score): string {
  return sets.map(formatSetScore).join(' ');
}
