export type ImageFormat = 'jpg' | 'png';

export type ImageSourceKind = 'camera' | 'library';

/** `denied` means that the system no longer prompts, so only system settings can grant access. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export type ImagePickResult =
  { status: 'picked'; uri: string } | { status: 'canceled' } | { status: 'denied' };

export interface ImagePicker {
  /** Never prompts. */
  getPermissionStatus(source: ImageSourceKind): Promise<PermissionStatus>;
  /** Requests the permission when needed. `uri` is a temporary file. Rejects when the picker fails. */
  pickImage(source: ImageSourceKind): Promise<ImagePickResult>;
  /** Resolves to the URI of an image that was picked while the system had killed the app, or to null. */
  getPendingImageUri(): Promise<string | null>;
}

export interface ImageEncodeOptions {
  format: ImageFormat;
  maxEdgePx: number;
  /** 0 to 1. Ignored for PNG. */
  quality: number;
}

export interface ViewCaptureOptions {
  format: ImageFormat;
  widthPx: number;
  heightPx: number;
  /** 0 to 1. Ignored for PNG. */
  quality: number;
}

export interface SubjectExtractor {
  /**
   * Sends one PNG and resolves to the response body. Rejects on a network error, on a non-2xx status and
   * when `signal` aborts. The caller owns the timeout and validates the body.
   */
  extractSubject(pngBytes: Uint8Array, signal: AbortSignal): Promise<Uint8Array>;
}
