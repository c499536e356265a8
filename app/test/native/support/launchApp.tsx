import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { files } from '../../../device/fileSystem.device';
import { storage } from '../../../device/storage.device';

/** A Wednesday morning in New York, the zone that expo-localization reports under Jest. */
const LAUNCH_TIME = '2027-01-13T09:45:00-05:00';

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

const Root = loadRootComponent();

/** Returns the phone to a fresh install at `LAUNCH_TIME`, with fake timers. */
export function resetPhone() {
  jest.useFakeTimers({ now: Date.parse(LAUNCH_TIME) });
  storage.getAllKeys().forEach(storage.remove);
  for (const directory of [files.documents, files.exports]) {
    directory.listFileNames().forEach(directory.deleteFile);
  }
}

/** Mounts the component that the production entry registers. After an unmount, this is a restart. */
export async function launchApp() {
  await renderAsync(<Root />);
  return userEvent.setup();
}

/** Presses the controls with the accessible `names` in order, each as soon as it is enabled. */
export async function pressControls(...names) {
  for (const name of names) {
    await userEvent.press(await screen.findByRole(/^(button|radio|tab)$/, { name, disabled: false }));
  }
}
