import { shareAsync } from 'expo-sharing';

import type { SharedMimeType } from '@/types/device.types';

/** Android uses `mimeType`. iOS derives the type from the file extension of `uri`. */
export async function shareFile(uri: string, mimeType: SharedMimeType): Promise<void> {
  await shareAsync(uri, { mimeType });
}
