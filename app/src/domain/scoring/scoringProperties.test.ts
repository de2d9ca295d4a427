import fc from 'fast-check';

import {
  formatArbitrary,
  playedMatchArbitrary,
  teamArbitrary,
} from '../../../test/builders/arbitraries';
import { addPoint, addShot, undoPoint } from './matchLog';
import { getMatchSets } from './matchSets';
import { parseSetScores, toSetScoreInputs } from './parseSetScores';
import { getPointSituation } from './pointSituation';
import { replayLog, replayPoints } from './replayLog';
import { applyPoint, createInitialScore } from './score';
import type { SetScore, TeamCounts } from './types';

const PARAMETERS = { seed: 1, numRuns: 300 };
const LEGAL_GAMES = ['6-0', '6-1', '6-2', '6-3', '6-4', '7-5'];

const scoreArbitrary = fc
  .tuple(formatArbitrary, fc.array(teamArbitrary, { maxLength: 400, size: 'max' }))
  .map(([format, winners]) => winners.reduce(applyPoint, createInitialScore(format, 'us')));

function isLegalSet(set: SetScore, isSuperTieBreak: boolean) {
  const orient = ({ us, them }: TeamCounts) => (set.us > set.them ? [us, them] : [them, us]);
  const games = orient(set).join('-');
  if (!set.tieBreak) return !isSuperTieBreak && LEGAL_GAMES.includes(games);
  const [winnerPoints, loserPoints] = orient(set.tieBreak);
  const [expectedGames, target] = isSuperTieBreak ? ['1-0', 10] : ['7-6', 7];
  return games === expectedGames && winnerPoints === Math.max(target, loserPoints! + 2);
}

test('any point sequence gives legal finished sets', () => {
  fc.assert(
    fc.property(scoreArbitrary, ({ sets, format }) => {
      const hasSuperTieBreak = format.finalSetFormat === 'superTieBreak';

      expect(
        sets.filter((set, index) => !isLegalSet(set, hasSuperTieBreak && index === 2)),
      ).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('a team has won the match exactly when it has two sets', () => {
  fc.assert(
    fc.property(scoreArbitrary, teamArbitrary, ({ sets, matchWinner }, team) => {
      const wonSets = sets.filter((set) => set[team] === Math.max(set.us, set.them));

      expect(matchWinner === team ? [2] : [0, 1]).toContain(wonSets.length);
    }),
    PARAMETERS,
  );
});

test('a game in progress never passes the point that would have ended it', () => {
  const maxPoints = { goldenPoint: 3, starPoint: 5, advantage: Infinity };

  fc.assert(
    fc.property(scoreArbitrary, ({ points: { us, them }, isTieBreak, format }) => {
      fc.pre(!isTieBreak);
      const limit = Math.min(maxPoints[format.deuceRule], Math.max(3, Math.min(us, them) + 1));

      expect(Math.max(us, them)).toBeLessThanOrEqual(limit);
    }),
    PARAMETERS,
  );
});

test('any score that can be played can be typed as a result', () => {
  fc.assert(
    fc.property(scoreArbitrary, (score) => {
      const matchSets = getMatchSets(score);
      const inputs = toSetScoreInputs(matchSets);
      fc.pre(inputs.length > 0);

      expect(parseSetScores(score.format, inputs)).toEqual({ isValid: true, matchSets });
    }),
    PARAMETERS,
  );
});

test('a tagged point followed by undo restores the score, the server and the shots', () => {
  fc.assert(
    fc.property(playedMatchArbitrary, teamArbitrary, ({ format, log, score }, winner) => {
      const restoredLog = undoPoint(addShot(addPoint(log, winner, 0), 'smash'));

      expect(restoredLog).toEqual(log);
      expect(replayLog(format, restoredLog)).toEqual(score);
    }),
    PARAMETERS,
  );
});

test('a set ends exactly when an announced set point is converted', () => {
  fc.assert(
    fc.property(playedMatchArbitrary, ({ format, log }) => {
      const points = replayPoints(format, log);

      expect(
        points.filter(
          (point) => getPointSituation(point.scoreBefore).setPointTeam === point.winner,
        ),
      ).toEqual(
        points.filter((point) => point.scoreAfter.sets.length > point.scoreBefore.sets.length),
      );
    }),
    PARAMETERS,
  );
});
