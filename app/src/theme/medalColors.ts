import { mixColors, type Colors } from './colors';

type MedalColors = { highlight: string; shade: string; engraving: string; symbol: string };

/** The same in both themes: the theme's `gold` is a text colour, and too dark for metal in light. */
const EARNED_COLORS: MedalColors = {
  highlight: '#FFE29A',
  shade: '#C48A18',
  engraving: '#9A6B0C',
  symbol: '#4A3200',
};

export function getMedalColors(colors: Colors, isEarned: boolean): MedalColors {
  if (isEarned) return EARNED_COLORS;
  return {
    highlight: colors.raisedSurface,
    shade: colors.border,
    engraving: mixColors(colors.fieldBorder, colors.border, 0.35),
    symbol: colors.fieldBorder,
  };
}
