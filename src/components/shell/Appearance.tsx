import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppSelector';
import { SchemeContext } from '../../hooks/useTheme';

const FONTS = {
  Barlow_400Regular,
  Barlow_600SemiBold,
  Barlow_700Bold,
  BarlowSemiCondensed_700Bold,
  ...MaterialCommunityIcons.font,
};

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.canvas } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.canvas } },
};

/** Leaves the splash up until fonts, settings and any unfinished ride are there, then applies the theme. */
export function Appearance({ children }: { children: ReactNode }): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const restored = useAppSelector((state) => state.liveRide.phase !== 'loading');
  const choice = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>{children}</ThemeProvider>
    </SchemeContext>
  );
}
