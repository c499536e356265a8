import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { ImageEncodeOptions, ImagePicker, SubjectExtractor, ViewCaptureOptions } from './media.types';
import type { FileSystem, KeyValueStorage } from './storage.types';
import type { LocalDateTime, Weekday } from './time.types';

export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

/** The user's choices in the operating system's settings. */
export interface SystemSettings extends NumberSeparators {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  regionCode: string | null;
  currencyCode: string | null;
  /** An IANA name. */
  timeZone: string;
  weekStartsOn: Weekday;
  uses24HourClock: boolean | null;
  fontScale: number;
}

/** The picker is mounted while it is open. It calls `onClose` when it has dismissed itself. */
export interface DateTimePickerProps {
  mode: 'datetime' | 'time';
  value: LocalDateTime;
  maximumValue?: LocalDateTime;
  accessibilityLabel: string;
  /** A BCP 47 tag. */
  locale: string;
  uses24HourClock: boolean;
  onChange(value: LocalDateTime): void;
  onClose(): void;
}

export type SharedMimeType = 'image/jpeg' | 'image/png' | 'application/json' | 'text/csv';

/** Everything that the app needs from the platform. An entry point hands it to `<App>`. */
export interface Device {
  storage: KeyValueStorage;
  files: FileSystem;
  imagePicker: ImagePicker;
  /** Null in a build without a server address. */
  subjectExtractor: SubjectExtractor | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Returns a random UUID. */
  createId(): string;
  readSystemSettings(): SystemSettings;
  /** Re-encodes an image upright, without metadata and never enlarged. Resolves to a temporary file's URI. */
  encodeImage(sourceUri: string, options: ImageEncodeOptions): Promise<string>;
  /** Renders `view` at exactly the given pixel size. Resolves to a temporary file's URI. */
  captureView(view: View, options: ViewCaptureOptions): Promise<string>;
  /** Opens the share sheet. Resolves alike when the user shares and when they cancel. */
  shareFile(uri: string, mimeType: SharedMimeType): Promise<void>;
  saveToPhotos(uri: string): Promise<'saved' | 'denied'>;
  /** Resolves to a temporary copy of the picked file, or to null when the user cancels. */
  pickDocument(): Promise<{ uri: string; name: string } | null>;
  isOnline(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  setRootBackgroundColor(color: string): Promise<void>;
  hideSplashScreen(): void;
}
