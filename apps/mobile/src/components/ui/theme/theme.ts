import { type Palette, palettes, type Scheme } from '@crewlark/theme';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

export const useColors = (): Palette => palettes[useScheme()];

/** Makes a hook for styles that are built once for each colour scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette, scheme: Scheme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme], scheme)));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}

/** One style for each member of a closed set. */
export const styleEach = <Key extends string | number, Style>(
  keys: readonly Key[],
  style: (key: Key) => Style,
): Record<Key, Style> =>
  Object.fromEntries(keys.map((key) => [key, style(key)])) as Record<Key, Style>;
