import type { Period } from '../statistics/period';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const ACCENT_NAMES = ['lime', 'blue', 'teal', 'pink'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export type Settings = {
  id: string;
  themeMode: ThemeMode;
  accentName: AccentName;
  statsPeriod: Period;
  isShotRowVisible: boolean;
};
