import { isLastPointOfGame, replayPoints, type PlayedPoint } from '../scoring/replayLog';
import { getOtherTeam } from '../scoring/score';
import type { MatchFormat, MatchLog, Team, TeamCounts } from '../scoring/types';

export type PlayedGame = {
  winner: Team;
  /** The games of the set after this one. */
  games: TeamCounts;
  /** `null` in a tie-break, and if the first server is unknown. */
  servingTeam: Team | null;
  isBreak: boolean;
  /** The final points, if this game was a tie-break. */
  tieBreak: TeamCounts | null;
};

export type SetFlow = {
  /** The set spans `momentum[startIndex]` to `momentum[endIndex]`. */
  startIndex: number;
  endIndex: number;
  /** Finished games, in order. */
  games: PlayedGame[];
};

export type MatchFlow = {
  /** Our points minus theirs: 0 before the first point, then one value after each point. */
  momentum: number[];
  sets: SetFlow[];
};

export function computeMatchFlow(format: MatchFormat, log: MatchLog): MatchFlow {
  const momentum = [0];
  const sets: SetFlow[] = [];
  let pointDifference = 0;
  replayPoints(format, log).forEach((point, index) => {
    pointDifference += point.winner === 'us' ? 1 : -1;
    momentum.push(pointDifference);
    const setIndex = point.scoreBefore.sets.length;
    const set = (sets[setIndex] ??= { startIndex: index, endIndex: index, games: [] });
    set.endIndex = index + 1;
    if (isLastPointOfGame(point)) set.games.push(toPlayedGame(point));
  });
  return { momentum, sets };
}

function toPlayedGame({ winner, scoreBefore, scoreAfter }: PlayedPoint): PlayedGame {
  const finishedSet = scoreAfter.sets[scoreBefore.sets.length];
  const { us, them } = finishedSet ?? scoreAfter.games;
  const servingTeam = scoreBefore.isTieBreak ? null : scoreBefore.servingTeam;
  return {
    winner,
    games: { us, them },
    servingTeam,
    isBreak: servingTeam === getOtherTeam(winner),
    tieBreak: finishedSet?.tieBreak ?? null,
  };
}
