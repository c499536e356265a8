import { cycleAppState } from './browser/appState';
import type { Disk } from './disk/disk';
import type { Controls } from './preview.types';

export const EXTRACT_URL = process.env.EXPO_PUBLIC_EXTRACT_URL;

const STORAGE_KEY = 'cupfolio-preview-controls';

const DEFAULT_CONTROLS: Controls = {
  cameraPermission: 'granted',
  libraryPermission: 'granted',
  saveToPhotosPermission: 'granted',
  isOffline: false,
  isDiskFull: false,
  extractorMode: EXTRACT_URL ? 'server' : 'success',
  extractUrl: EXTRACT_URL,
  fontScale: 1,
  pendingImageUri: null,
};

function readChangedControls(): Partial<Controls> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}

export function readControls(): Controls {
  return { ...DEFAULT_CONTROLS, ...readChangedControls() };
}

export function replaceControls(changes: Partial<Controls>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(changes));
}

export function updateControls(changes: Partial<Controls>): void {
  replaceControls({ ...readChangedControls(), ...changes });
}

/** Makes the stored controls take effect, as a visit to the phone's settings would. */
export function applyControls(disk: Disk): void {
  const { fontScale, isDiskFull } = readControls();
  document.documentElement.style.fontSize = fontScale === 1 ? '' : `${fontScale * 100}%`;
  disk.database.isFull = isDiskFull;
  cycleAppState();
}
