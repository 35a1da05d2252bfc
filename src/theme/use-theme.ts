import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { createTheme, type Theme } from './create-theme';
import { combineZoom } from './typography';

export const ThemeContext = createContext<Theme>(
  createTheme({ scheme: 'light', factor: 1, zoom: combineZoom(1, 1), crowded: false }),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook for a style sheet that is built once per theme, however many rows use it. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
