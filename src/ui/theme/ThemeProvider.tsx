import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { type ColorScheme, THEME_COLORS } from './colors';
import { ColorSchemeContext } from './theme';

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: THEME_COLORS[scheme].background }}>{children}</View>
    </ColorSchemeContext>
  );
}
