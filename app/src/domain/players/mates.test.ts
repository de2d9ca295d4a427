import { buildCompletedMatch, buildMate } from '../../../test/builders/matches';
import {
  countMatchesByMateId,
  findMateByName,
  isDuplicateName,
  listActiveMates,
  searchMates,
} from './mates';

const buildMates = (...names: string[]) => names.map((name) => buildMate({ id: name, name }));
const listNames = (mates) => mates.map((mate) => mate.name);

describe('listActiveMates', () => {
  test('sorts by name whatever the case or accent', () => {
    const mates = buildMates('Zoe', 'bea', 'Álvaro');

    expect(listNames(listActiveMates(mates))).toEqual(['Álvaro', 'bea', 'Zoe']);
  });

  test('leaves out deleted mates', () => {
    expect(listActiveMates([buildMate({ isDeleted: true })])).toEqual([]);
  });
});

describe('findMateByName', () => {
  test.each([
    ['in another case', 'ANA MARÍA'],
    ['with extra spaces', ' Ana   María '],
    ['with a combining accent', 'Ana Mari\u0301a'],
  ])('finds a name typed %s', (_description, name) => {
    expect(findMateByName(buildMates('Ana', 'Ana María'), name)?.name).toBe('Ana María');
  });

  test('does not find a deleted mate', () => {
    expect(findMateByName([buildMate({ name: 'Leo', isDeleted: true })], 'Leo')).toBeUndefined();
  });
});

describe('isDuplicateName', () => {
  test("is true for another mate's name", () => {
    expect(isDuplicateName(buildMates('Leo', 'Ana'), 'Ana', 'leo')).toBe(true);
  });

  test('is false for the current name, even when another mate shares it', () => {
    const mates = [buildMate({ id: 'local' }), buildMate({ id: 'imported' })];

    expect(isDuplicateName(mates, 'imported', 'Leo')).toBe(false);
  });
});

test('searchMates matches part of a name, without its accent', () => {
  expect(listNames(searchMates(buildMates('Tomás', 'Leo'), ' MAS'))).toEqual(['Tomás']);
});

test('countMatchesByMateId counts matches on either side', () => {
  const matches = [
    buildCompletedMatch({ partnerId: 'leo', opponentIds: ['ana', 'pablo'] }),
    buildCompletedMatch({ partnerId: null, opponentIds: ['leo', 'ana'] }),
  ];

  expect(Object.fromEntries(countMatchesByMateId(matches))).toEqual({ leo: 2, ana: 2, pablo: 1 });
});

test('a name with a typographic apostrophe finds the mate with a straight one', () => {
  const mate = buildMate({ name: "O'Brien" });

  expect(findMateByName([mate], 'O’Brien')).toBe(mate);
});
