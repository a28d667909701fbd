import { DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactNode, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { restoreAppearance, useAppearanceChoice } from './appearance';
import { paintPlatform } from './paintPlatform';
import { SchemeContext } from './palette';
import { cssVariablesOf, PALETTES, type Scheme } from './tokens';

function themeOf(scheme: Scheme) {
  const { page, card, line, ink, flame } = PALETTES[scheme];
  const colors = { background: page, card, border: line, text: ink, primary: flame, notification: flame };
  return {
    variables: vars(cssVariablesOf(scheme)),
    navigation: { ...DefaultTheme, dark: scheme === 'dark', colors },
  };
}

const THEMES = { light: themeOf('light'), dark: themeOf('dark') };

/**
 * The app's outermost frame. It alone spans the whole window, so it is what keeps clear of the status bar
 * and the keyboard, whatever strips are shown above the navigator.
 */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const choice = useAppearanceChoice();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const { top, left, right } = useSafeAreaInsets();

  useLayoutEffect(() => void restoreAppearance().finally(hideSplashScreen), []);
  useLayoutEffect(() => paintPlatform(scheme, choice), [scheme, choice]);

  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={THEMES[scheme].navigation}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1 bg-page" style={THEMES[scheme].variables}>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <View className="flex-1" style={{ marginTop: top, marginLeft: left, marginRight: right }}>
              {children}
            </View>
          </KeyboardAvoidingView>
        </View>
      </ThemeProvider>
    </SchemeContext>
  );
}
