import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUniwind } from 'uniwind';

import { useServices } from '@/contexts/useServices';

import { RootStack } from './RootStack';

/** The splash screen stays until the first screen has rendered in the user's theme and language. */
export function Navigation(): ReactNode {
  const { t } = useTranslation();
  const { hideSplashScreen, setRootBackgroundColor } = useServices();
  const isDark = useUniwind().theme === 'dark';
  const background = useThemeColor('background');
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setRootBackgroundColor(background);
  }, [background, setRootBackgroundColor]);

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={hideSplashScreen}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootStack />
    </NavigationContainer>
  );
}
