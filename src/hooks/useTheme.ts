import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, palettes, type Scheme } from '../constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet for each theme once, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(palettes.light)), dark: StyleSheet.create(build(palettes.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
