// Registers the fakes below each library's JavaScript, which therefore runs as it does on a phone.
// expo-file-system and expo-localization ship fakes of their own, which jest-expo loads.
import { NativeModules } from 'react-native';

import { expoModules, reactNativeModules, resetNativeModules } from './nativeModules';

Object.assign(globalThis.expo.modules, expoModules);
for (const [name, value] of Object.entries(reactNativeModules)) {
  Object.defineProperty(NativeModules, name, { value });
}

beforeEach(resetNativeModules);
