import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { App } from '@/App';

import { createPhoneDevice } from './device/phone.device';

// `App` hides the splash screen once it has applied the stored theme and language.
void preventAutoHideAsync();

const device = createPhoneDevice(process.env.EXPO_PUBLIC_EXTRACT_URL);

function Root(): ReactElement {
  return createElement(App, { device });
}

registerRootComponent(Root);
