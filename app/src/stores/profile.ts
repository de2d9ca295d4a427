import { invariant } from 'es-toolkit';

import type { Profile } from '../domain/players/types';
import { SINGLETON_ID } from '../storage/collections';
import type { Stores } from './loadStores';
import { useRecord } from './StoresContext';

export function useHasProfile(): boolean {
  return useRecord('profile', SINGLETON_ID) !== undefined;
}

/** For the screens after onboarding, which are mounted only while a profile exists. */
export function useProfile(): Profile {
  const profile = useRecord('profile', SINGLETON_ID);
  invariant(profile, 'useProfile was called before onboarding');
  return profile;
}

export function saveProfile(stores: Stores, profile: Omit<Profile, 'id'>): void {
  stores.profile.save({ ...profile, id: SINGLETON_ID });
}
