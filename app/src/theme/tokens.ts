import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

/** The gap between sibling cards, and between a row's leading element and its text. */
export const GUTTER = 12;

export const radius = { sm: 8, md: 12, lg: 16, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Controls share a row, so their labels scale less than body text does. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const MOTION_DURATION_MS = 220;

export const textVariants = {
  largeTitle: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  footnote: { fontSize: 11, lineHeight: 15 },
  overline: { fontSize: 11, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
