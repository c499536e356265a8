import { getFileName } from '../disk/directory';
import { countCall } from './callCounts';
import { requestPermission } from './permissions';

function downloadFile(uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = getFileName(uri);
  link.click();
}

export async function shareFile(uri: string): Promise<void> {
  countCall('shareFile');
  downloadFile(uri);
}

export async function saveToPhotos(uri: string): Promise<'saved' | 'denied'> {
  countCall('saveToPhotos');
  if (!requestPermission('saveToPhotos')) return 'denied';
  downloadFile(uri);
  return 'saved';
}
