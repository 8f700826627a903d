import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../hooks/services';
import { ThemeContext } from './theme';
import { themes } from './tokens';

export function ThemeProvider({ children }: PropsWithChildren) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferences((preferences) => preferences.appearance);
  const theme = themes[appearance === 'system' ? system : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
