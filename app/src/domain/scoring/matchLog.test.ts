import { buildFormat, buildLog, buildShot } from '../../../test/builders/scoring';
import {
  addPoint,
  addShot,
  createEmptyLog,
  getCurrentPointShots,
  removeShot,
  setFirstServingTeam,
  toggleShotOutcome,
  undoPoint,
} from './matchLog';
import { replayLog } from './replayLog';

const taggedLog = buildLog('tu', {
  shots: [
    buildShot('volley', 'error', 0),
    buildShot('lob', 'inPlay', 1),
    buildShot('smash', 'inPlay', 1),
  ],
});

test('adds a point with its timestamp', () => {
  expect(addPoint(createEmptyLog(), 'them', 1000).points).toEqual([
    { winner: 'them', timestampMs: 1000 },
  ]);
});

test('tags the point just scored', () => {
  expect(addShot(buildLog('utu'), 'lob').shots).toEqual([
    { pointIndex: 2, type: 'lob', outcome: 'inPlay' },
  ]);
});

test('tags the first point while none is scored', () => {
  expect(addShot(createEmptyLog(), 'serve').shots[0]?.pointIndex).toBe(0);
});

test('sets the outcome of the newest tag only', () => {
  const { shots } = toggleShotOutcome(taggedLog, 'winner');

  expect(shots.map((shot) => shot.outcome)).toEqual(['error', 'inPlay', 'winner']);
});

test('puts a shot back in play when its outcome is toggled again', () => {
  const log = buildLog('u', { shots: [buildShot('smash', 'winner')] });

  expect(toggleShotOutcome(log, 'winner').shots[0]?.outcome).toBe('inPlay');
});

test('does not toggle the tag of an earlier point', () => {
  const log = buildLog('ut', { shots: [buildShot('lob', 'inPlay', 0)] });

  expect(toggleShotOutcome(log, 'error')).toBe(log);
});

test('lists the tags of the current point with their indexes', () => {
  expect(getCurrentPointShots(taggedLog)).toMatchObject([
    { type: 'lob', shotIndex: 1 },
    { type: 'smash', shotIndex: 2 },
  ]);
});

test('removes one tag by its index', () => {
  expect(removeShot(taggedLog, 1).shots.map((shot) => shot.type)).toEqual(['volley', 'smash']);
});

test('undoes the last point together with its shots', () => {
  expect(undoPoint(taggedLog)).toMatchObject({
    points: [{ winner: 'them' }],
    shots: [{ type: 'volley' }],
  });
});

test('keeps the tags when there is no point to undo', () => {
  const log = addShot(createEmptyLog(), 'serve');

  expect(undoPoint(log)).toBe(log);
});

test('derives the current server from a first server that is given late', () => {
  const log = setFirstServingTeam(buildLog('uuuu t', { firstServingTeam: null }), 'them');

  expect(replayLog(buildFormat(), log).servingTeam).toBe('us');
});
