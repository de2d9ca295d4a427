import type { Settings } from '../domain/settings/types';
import { SINGLETON_ID } from '../storage/collections';
import type { Stores } from './loadStores';
import { useRecord } from './StoresContext';

const DEFAULT_SETTINGS: Settings = {
  id: SINGLETON_ID,
  themeMode: 'system',
  accentName: 'lime',
  statsPeriod: 'allTime',
  isShotRowVisible: true,
};

export function useSettings(): Settings {
  return useRecord('settings', SINGLETON_ID) ?? DEFAULT_SETTINGS;
}

export function updateSettings(stores: Stores, changes: Partial<Omit<Settings, 'id'>>): void {
  const settings = stores.settings.getById(SINGLETON_ID) ?? DEFAULT_SETTINGS;
  stores.settings.save({ ...settings, ...changes });
}
