import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { PALETTES, type Palette } from '../constants/colors';
import { rememberBy } from '../domain/remember';

export const ThemeContext = createContext(PALETTES.light);

export function useTheme(): Palette {
  return useContext(ThemeContext);
}

/** Gives a hook whose style sheet is built once for each palette. */
export function themedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(describe: (palette: Palette) => Styles): () => Readonly<Styles> {
  const sheetFor = rememberBy((palette: Palette) =>
    StyleSheet.create(describe(palette)),
  );
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
