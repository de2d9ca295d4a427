import type { MateDetails } from '../domain/players/playerForms';
import type { Mate } from '../domain/players/types';
import type { Stores } from './loadStores';

export function saveMate(stores: Stores, mateId: string, details: MateDetails): void {
  stores.mate.save({ id: mateId, ...details, isDeleted: false });
}

/** Keeps the name and the level, which past matches and statistics use. */
export function deleteMate(stores: Stores, mate: Mate): void {
  stores.mate.save({ ...mate, note: '', isDeleted: true });
}
