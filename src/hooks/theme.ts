import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from '../constants/theme';
import type { Palette, Scheme } from '../constants/theme';

export const SchemeContext = createContext<Scheme>('dark');

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** Gives a hook for a component's styles, which are built once for each colour scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}
