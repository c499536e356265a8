import { BackHandler } from 'react-native';

type BackPressHandler = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes Escape act as Android's back button. react-native-web's `BackHandler` only logs an error. */
export function installBackHandler(): void {
  const handlers = new Set<BackPressHandler>();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape') [...handlers].reverse().some((handler) => handler(event));
    },
    // A focused TextInput stops the propagation of key events.
    { capture: true },
  );
}
