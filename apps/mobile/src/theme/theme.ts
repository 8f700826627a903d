import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { themes, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(themes.stage);

export const useTheme = () => use(ThemeContext);

type Styles = Parameters<typeof StyleSheet.create>[0];

/** Makes a hook for styles that depend on the theme. Each theme's sheet is built once. */
export function themedStyles<Sheet extends Styles>(build: (theme: Theme) => Sheet & Styles) {
  const sheetFor = memoize((theme: Theme) => StyleSheet.create<Sheet>(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
