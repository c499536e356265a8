import { isOnline } from '@cupfolio/app/device/network.device';

import { readControls } from '../controls';

export async function isPreviewOnline(): Promise<boolean> {
  const { isOffline, extractorMode } = readControls();
  return !isOffline && extractorMode !== 'offline' && isOnline();
}
