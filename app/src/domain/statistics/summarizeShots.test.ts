import { buildFormat, buildGamePoints, buildLog, buildShot } from '../../../test/builders/scoring';
import type { Shot } from '../scoring/types';
import { summarizeMatch } from './summarizeMatch';

function summarizeTags(pointWinners: string, shots: Shot[]) {
  return summarizeMatch(buildFormat(), buildLog(pointWinners, { shots }));
}

test('counts each outcome of a type', () => {
  const shots = [buildShot('lob', 'inPlay'), buildShot('lob', 'inPlay'), buildShot('lob', 'error')];

  expect(summarizeTags('t', shots).shotsByType).toEqual([
    { type: 'lob', winnerCount: 0, errorCount: 1, inPlayCount: 2 },
  ]);
});

test('counts a tag in a match that stopped before its first point', () => {
  expect(summarizeTags('', [buildShot('serve', 'winner')])).toMatchObject({
    accuracyBySet: [{ wonCount: 1, totalCount: 1 }],
    serveAccuracy: { wonCount: 1, totalCount: 1 },
  });
});

test('assigns the last shot of a game to the server of that game', () => {
  expect(
    summarizeTags('uuuu t', [buildShot('smash', 'winner', 3), buildShot('lob', 'error', 4)]),
  ).toMatchObject({
    serveAccuracy: { wonCount: 1, totalCount: 1 },
    returnAccuracy: { wonCount: 0, totalCount: 1 },
  });
});

test('keeps an entry for a set without tags', () => {
  expect(
    summarizeTags(`${buildGamePoints('uuuuuu')} u`, [buildShot('smash', 'winner', 24)])
      .accuracyBySet,
  ).toEqual([
    { wonCount: 0, totalCount: 0 },
    { wonCount: 1, totalCount: 1 },
  ]);
});

test('judges pressure by the score before the point', () => {
  const shots = [buildShot('lob', 'error', 2), buildShot('smash', 'winner', 3)];

  expect(summarizeTags('tttu', shots).pressureAccuracy).toEqual({ wonCount: 1, totalCount: 1 });
});

test('pairs a winner or error with the shot in play just before it', () => {
  const shots = [
    buildShot('volley', 'inPlay', 0),
    buildShot('lob', 'inPlay', 0),
    buildShot('smash', 'winner', 0),
    buildShot('lob', 'inPlay', 1),
    buildShot('smash', 'error', 1),
  ];

  expect(summarizeTags('ut', shots).shotPairs).toEqual([
    { setupType: 'lob', finishType: 'smash', winnerCount: 1, errorCount: 1 },
  ]);
});

test('does not pair shots of different points', () => {
  const shots = [buildShot('lob', 'inPlay', 0), buildShot('smash', 'winner', 1)];

  expect(summarizeTags('uu', shots).shotPairs).toEqual([]);
});
