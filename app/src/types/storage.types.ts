/** Synchronous string storage without transactions. `set` and `remove` throw when the write fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Linear in the key count, so only import, reset and recovery call it. */
  getAllKeys(): string[];
  /** Rewrites the backing file without the bytes of removed values. */
  compact(): void;
}

export interface FileWriter {
  /** Appends `bytes`. Throws when the write fails. */
  write(bytes: Uint8Array): void;
  close(): Promise<void>;
}

export interface FileReader {
  sizeBytes: number;
  /** Resolves to the next chunk of at most `maxBytes`, and to an empty array at the end of the file. */
  read(maxBytes: number): Promise<Uint8Array>;
  close(): void;
}

/** The files directly inside one directory, addressed by name. Writes replace an existing file. */
export interface FileDirectory {
  /** The URI is valid for this process only and must not be stored. */
  getUri(fileName: string): string;
  /** Returns null when the file does not exist. */
  getSizeBytes(fileName: string): number | null;
  /** Lists files only, never subdirectories. */
  listFileNames(): string[];
  readBytes(fileName: string): Promise<Uint8Array>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  /** The platform converts base64 natively, which is far faster than JavaScript without a JIT. */
  readBase64(fileName: string): Promise<string>;
  writeBase64(fileName: string, base64: string): Promise<void>;
  openWriter(fileName: string): FileWriter;
  /** Moves the temporary file at `sourceUri` into this directory. */
  moveFrom(sourceUri: string, fileName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): void;
}

export interface FileSystem {
  /** The document directory, which holds photos and stickers. The platform keeps its own files there too. */
  documents: FileDirectory;
  /** A cache directory for the files that are handed to the share sheet. */
  exports: FileDirectory;
  getFreeBytes(): number;
  /** Opens a URI that `pickDocument` returned. */
  openReader(uri: string): Promise<FileReader>;
  /** Deletes a temporary file from a picker, the encoder or a view capture. Never throws. */
  deleteTemporaryFile(uri: string): void;
  /** Deletes every temporary file that the pickers, the encoder and view captures have left behind. */
  clearTemporaryFiles(): void;
}
