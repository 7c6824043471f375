import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/theme';
import { SchemeContext } from '../hooks/theme';
import { useDevice } from '../hooks/useDevice';
import { usePreferences } from '../state/preferences';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferences((state) => state.theme);
  const scheme = theme === 'system' ? systemScheme : theme;
  const { setTheme } = useDevice();

  useEffect(() => setTheme(theme), [setTheme, theme]);
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
