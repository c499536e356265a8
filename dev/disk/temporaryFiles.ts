const temporaryUris = new Set<string>();

/** Registers an object URL from a picker, the encoder or a view capture, and returns it. */
export function trackTemporaryFile(uri: string): string {
  temporaryUris.add(uri);
  return uri;
}

export function deleteTemporaryFile(uri: string): void {
  if (temporaryUris.delete(uri)) URL.revokeObjectURL(uri);
}

export function clearTemporaryFiles(): void {
  temporaryUris.forEach(deleteTemporaryFile);
}
