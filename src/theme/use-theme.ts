import { weakMapMemoize } from '@reduxjs/toolkit';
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

/** Makes a hook for a style sheet that is built once per theme and variant, however many rows use it. */
export function themedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
  Variant extends (string | number | boolean | undefined)[] = [],
>(build: (theme: Theme, ...variant: Variant) => Styles): (...variant: Variant) => Styles {
  const sheetOf = weakMapMemoize((theme: Theme, ...variant: Variant) =>
    StyleSheet.create(build(theme, ...variant)),
  );
  return function useStyles(...variant: Variant): Styles {
    return sheetOf(useTheme(), ...variant);
  };
}
