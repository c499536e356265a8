import './global.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { installBackHandler } from './browser/backHandler';
import { installScreenReader } from './browser/screenReader';
import { applyControls } from './controls';
import { openDisk } from './disk/disk';
import { PreviewPage } from './panel/PreviewPage';
import { installSeed } from './seed';
import { createPreviewDevice } from './standIns/device';
import { createTestApi } from './testApi';

const MIN_PANEL_WINDOW_WIDTH = 800;

async function mountApp(): Promise<void> {
  const disk = await openDisk();
  const seed = await window.takePreviewSeed?.();
  if (seed) await installSeed(disk, seed);

  applyControls(disk);
  // The control panel is another document, so its changes arrive as storage events.
  window.addEventListener('storage', () => applyControls(disk));
  installBackHandler();
  installScreenReader();
  // A page needs a main landmark, which a phone app does not have.
  document.getElementById('root')?.setAttribute('role', 'main');
  window.previewTestApi = createTestApi(disk);

  const device = createPreviewDevice(disk);
  performance.mark('app-mount');
  registerRootComponent(() => <App device={device} />);
}

const isBare = new URLSearchParams(location.search).has('bare');
if (isBare || window.innerWidth < MIN_PANEL_WINDOW_WIDTH) void mountApp();
else registerRootComponent(PreviewPage);
