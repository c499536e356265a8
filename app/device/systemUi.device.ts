import { setBackgroundColorAsync } from 'expo-system-ui';

export function setRootBackgroundColor(color: string): Promise<void> {
  return setBackgroundColorAsync(color);
}
