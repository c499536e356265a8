import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUniwind } from 'uniwind';

import { useServices } from '@/contexts/useServices';
import { readPendingUpload } from '@/services/presets/pendingUpload.service';
import { discardStoredDraft, readRestorableDraft } from '@/services/records/draft.service';
import type { Store } from '@/services/store/store';
import type { RecordFormSource } from '@/types/navigation.types';

import { RootStack } from './RootStack';

/** Reopens the editor that was open when the system killed the app. */
function createInitialState(store: Store): InitialState | undefined {
  const pendingUpload = readPendingUpload(store);
  if (pendingUpload !== null) {
    const { presetId } = pendingUpload;
    return {
      routes: [{ name: 'Tabs' }, { name: 'Presets' }, { name: 'PresetEditor', params: { presetId } }],
    };
  }

  const draft = readRestorableDraft(store);
  if (draft === null) return undefined;
  const params: RecordFormSource = { mode: 'restore', draft };
  return { routes: [{ name: 'Tabs' }, { name: 'Record', params }] };
}

/** The splash screen stays until the first screen has rendered in the user's theme and language. */
export function Navigation(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { store, hideSplashScreen, setRootBackgroundColor } = services;
  const [initialState] = useState(() => createInitialState(store));
  const isDark = useUniwind().theme === 'dark';
  const background = useThemeColor('background');
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setRootBackgroundColor(background);
  }, [background, setRootBackgroundColor]);

  // The form cannot do this on unmount: Android also unmounts it when it destroys the activity behind the camera.
  function discardDraftOfClosedForm(state: NavigationState | undefined): void {
    if (state?.routes.every(({ name }) => name !== 'Record')) discardStoredDraft(services);
  }

  return (
    <NavigationContainer
      initialState={initialState}
      onStateChange={discardDraftOfClosedForm}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={hideSplashScreen}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootStack />
    </NavigationContainer>
  );
}
