import type { ImageSourceKind, PermissionStatus } from '@/types/media.types';

import { readControls, updateControls } from '../controls';

type PermissionKind = ImageSourceKind | 'saveToPhotos';

export function getPermissionStatus(kind: PermissionKind): PermissionStatus {
  return readControls()[`${kind}Permission`];
}

/** Returns whether access is granted. The simulated user accepts every prompt. */
export function requestPermission(kind: PermissionKind): boolean {
  if (getPermissionStatus(kind) === 'undetermined') updateControls({ [`${kind}Permission`]: 'granted' });
  return getPermissionStatus(kind) === 'granted';
}
