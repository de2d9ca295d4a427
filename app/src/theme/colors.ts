import type { AccentName } from '../domain/settings/types';

export type ColorScheme = 'light' | 'dark';

const NEUTRALS = {
  dark: {
    background: '#111315',
    surface: '#1B1E21',
    raisedSurface: '#272B2F',
    border: '#33383D',
    fieldBorder: '#737B84',
    text: '#F7F8F9',
    secondaryText: '#9AA1A9',
    onAccent: '#111315',
    danger: '#FF6F66',
    gold: '#F5C04E',
    scrim: '#000000A6',
  },
  light: {
    background: '#F3F4F6',
    surface: '#FFFFFF',
    raisedSurface: '#E9EBEE',
    border: '#DFE2E6',
    fieldBorder: '#7C848D',
    text: '#111315',
    secondaryText: '#5C636B',
    onAccent: '#FFFFFF',
    danger: '#C2221A',
    gold: '#7F5C00',
    scrim: '#11131573',
  },
};

const HUES: Record<ColorScheme, Record<AccentName | 'orange', string>> = {
  dark: { lime: '#B8F040', blue: '#62AEFF', teal: '#3DDBC4', pink: '#FF7DB0', orange: '#FF9C5B' },
  light: { lime: '#3A7000', blue: '#0A5FC4', teal: '#00705F', pink: '#B8175A', orange: '#A84300' },
};

const OPPONENT_HUES = { lime: 'blue', pink: 'blue', blue: 'orange', teal: 'orange' } as const;

const TINT_RATIOS = { dark: 0.13, light: 0.1 };

/** Each `…Tint` is an opaque background on which its colour stays readable as text. */
export type Colors = (typeof NEUTRALS)[ColorScheme] &
  Record<'accent' | 'accentTint' | 'opponent' | 'opponentTint' | 'dangerTint' | 'goldTint', string>;

export type ColorName = keyof Colors;

/** Returns the opaque `#RRGGBB` colour of `foreground` at opacity `ratio` over `background`. */
export function mixColors(foreground: string, background: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(readChannel(foreground) * ratio + readChannel(background) * (1 - ratio));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function createColors(scheme: ColorScheme, accentName: AccentName): Colors {
  const neutrals = NEUTRALS[scheme];
  const accent = HUES[scheme][accentName];
  const opponent = HUES[scheme][OPPONENT_HUES[accentName]];
  const createTint = (color: string): string =>
    mixColors(color, neutrals.surface, TINT_RATIOS[scheme]);

  return {
    ...neutrals,
    accent,
    opponent,
    accentTint: createTint(accent),
    opponentTint: createTint(opponent),
    dangerTint: createTint(neutrals.danger),
    goldTint: createTint(neutrals.gold),
  };
}
