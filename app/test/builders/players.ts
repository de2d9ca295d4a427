import type { Mate, Profile } from '../../src/domain/players/types';
import { SINGLETON_ID } from '../../src/storage/collections';
import { buildMate } from './matches';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: SINGLETON_ID,
    displayName: 'Marta',
    hand: 'right',
    selfLevel: null,
    createdAt: '2026-09-01T10:00:00.000Z',
    ...overrides,
  };
}

/** The partner and the opponents that the match builders refer to. */
export function buildDefaultMates(): Mate[] {
  return ['Leo', 'Ana', 'Pablo'].map((name) => buildMate({ id: name.toLowerCase(), name }));
}
