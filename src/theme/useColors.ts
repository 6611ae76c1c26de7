import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Colors } from './colors';

/** `App` provides it, so that one component subscribes to the system's appearance. */
export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

/** `sheet` lightens the dark fills on sheets and dialogs. `video` is dark in both color schemes. */
export const SurfaceContext = createContext<'screen' | 'sheet' | 'video'>('screen');

export function useColors(): Colors {
  const colorScheme = use(ColorSchemeContext);
  const surface = use(SurfaceContext);
  return surface === 'video' ? PALETTES.dark.screen : PALETTES[colorScheme][surface];
}

/** Returns a hook for styles that depend on the palette. They are created once per palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>();
  function getStyles(colors: Colors): Styles {
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(createStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useColors());
  };
}
