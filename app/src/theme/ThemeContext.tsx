import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { AccentName, ThemeMode } from '../domain/settings/types';
import { createColors, type Colors, type ColorScheme } from './colors';

type Theme = { scheme: ColorScheme; accentName: AccentName; colors: Colors };

function createTheme(scheme: ColorScheme, accentName: AccentName): Theme {
  return { scheme, accentName, colors: createColors(scheme, accentName) };
}

const ThemeContext = createContext(createTheme('dark', 'lime'));

type ThemeProviderProps = { mode: ThemeMode; accentName: AccentName; children: ReactNode };

export function ThemeProvider({ mode, accentName, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = useMemo(() => createTheme(scheme, accentName), [scheme, accentName]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** `createStyles` must be declared at module level, so that its identity is stable. */
export function useThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): Styles {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
