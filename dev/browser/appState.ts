/** react-native-web derives `AppState` from the document's visibility. */
export function setAppState(state: 'active' | 'background'): void {
  if (state === 'active') Reflect.deleteProperty(document, 'visibilityState');
  else Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

export function cycleAppState(): void {
  setAppState('background');
  setAppState('active');
}
