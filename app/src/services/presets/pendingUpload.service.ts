import { runCatching } from '@/lib/result';
import { type PendingUpload, pendingUploadSchema } from '@/schemas/presetDraft.schema';

import { createChange, defineValueEntry } from '../store/entry';
import type { Store } from '../store/store';

/** Set while a picker is open for a preset's sticker, because the system may kill the app meanwhile. */
const PENDING_UPLOAD_ENTRY = defineValueEntry('pendingUpload', pendingUploadSchema);

export function readPendingUpload(store: Store): PendingUpload | null {
  return store.read(PENDING_UPLOAD_ENTRY);
}

/** Null removes the stored value. Never throws, because a failure must not block the editor. */
export function writePendingUpload(store: Store, pendingUpload: PendingUpload | null): void {
  if (pendingUpload === readPendingUpload(store)) return;
  runCatching(() => store.write([createChange(PENDING_UPLOAD_ENTRY, pendingUpload)]));
}
