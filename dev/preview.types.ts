import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';
import type { Settings } from '@/schemas/settings.schema';
import type { Device } from '@/types/device.types';
import type { PermissionStatus } from '@/types/media.types';

/** `none` is a build without a server address, and takes effect at the app's next start. */
export type ExtractorMode = 'server' | 'success' | 'delay' | 'offline' | 'refusal' | 'none';

/** The state of the simulated phone. An `undetermined` permission is granted when the app requests it. */
export interface Controls {
  cameraPermission: PermissionStatus;
  libraryPermission: PermissionStatus;
  saveToPhotosPermission: PermissionStatus;
  isOffline: boolean;
  isDiskFull: boolean;
  extractorMode: ExtractorMode;
  /** The address that the `server` mode hands to the app's HTTP adapter. */
  extractUrl: string | undefined;
  fontScale: number;
  /** A photo that the camera took while the app was killed. The app's next start collects it. */
  pendingImageUri: string | null;
}

/** The demo year, or a record count. */
export type Demo = 'year' | number;

/** The complete data of an installation. An empty seed is a fresh install. */
export interface Seed {
  demo?: Demo;
  records?: CoffeeRecord[];
  presets?: Preset[];
  settings?: Partial<Settings>;
  /** The files of the document directory, by name. */
  images?: Record<string, Uint8Array>;
  /** Replaces all controls; those that it omits get their defaults. */
  controls?: Partial<Controls>;
}

export type DirectoryName = 'documents' | 'exports';

export type CountedCall = 'extractSubject' | 'openSystemSettings' | 'saveToPhotos' | 'shareFile';

/** What browser tests can inspect and change behind the running app. */
export interface TestApi {
  setControls(changes: Partial<Controls>): void;
  setAppState(state: 'active' | 'background'): void;
  getCallCount(call: CountedCall): number;
  listSpokenTexts(): string[];
  getDisk(): Pick<Device, 'storage' | 'files'>;
  flushWrites(): Promise<void>;
  readStorage(): Record<string, string>;
  readRecords(): CoffeeRecord[];
  readPresets(): Preset[];
  readSettings(): Settings;
  /** `key` has no generation prefix: `day/2027-01-13`. */
  readStoredValue(key: string): string | undefined;
  writeStoredValue(key: string, text: string): void;
  listFileNames(directoryName: DirectoryName): string[];
  readFile(directoryName: DirectoryName, fileName: string): Promise<Uint8Array>;
}

declare global {
  interface Window {
    previewTestApi: TestApi;
    /** Defined by the browser-test harness. Resolves to a seed once, and to null after a restart. */
    takePreviewSeed?(): Promise<Seed | null>;
  }
}
