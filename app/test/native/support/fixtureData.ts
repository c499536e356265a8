import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { File } from 'expo-file-system';

import { files } from '../../../device/fileSystem.device';
import { storage } from '../../../device/storage.device';
import { createCacheFile, expoModules } from './nativeModules';

const FIXTURE_PATH = join(__dirname, '../../fixtures/version1');

export function readFixtureText(fileName) {
  return readFileSync(join(FIXTURE_PATH, fileName), 'utf8');
}

/** Stores a budget, a custom preset and three records. The record of January 4 has a photo. */
export async function installFixtureData() {
  for (const [key, text] of Object.entries(JSON.parse(readFixtureText('store.json')))) storage.set(key, text);
  for (const fileName of readdirSync(join(FIXTURE_PATH, 'documents'))) {
    const bytes = Uint8Array.from(readFileSync(join(FIXTURE_PATH, 'documents', fileName)));
    await files.documents.writeBytes(fileName, bytes);
  }
}

/** Makes the document picker return a file that contains `text`. */
export function mockPickedDocument(extension, text) {
  expoModules.ExpoDocumentPicker.getDocumentAsync.mockImplementation(async () => {
    const uri = createCacheFile('DocumentPicker', extension);
    new File(uri).write(text);
    return { canceled: false, assets: [{ uri, name: `import.${extension}` }] };
  });
}
