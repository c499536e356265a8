import { getDocumentAsync } from 'expo-document-picker';

export async function pickDocument(): Promise<{ uri: string; name: string } | null> {
  // File providers report JSON and CSV under many MIME types, so a filter would disable valid files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false });
  return assets?.[0] ? { uri: assets[0].uri, name: assets[0].name } : null;
}
