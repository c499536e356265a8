const QUOTE_BYTE = 0x22;

/** Every record has this key once. Inside a string its quotes would be escaped. */
const KEY_BYTES = new TextEncoder().encode('"consumedAt"');
const CLOSING_QUOTE_OFFSET = KEY_BYTES.length - 1;

function hasKeyAt(bytes: Uint8Array, startIndex: number): boolean {
  let matchedLength = 0;
  while (matchedLength < KEY_BYTES.length && bytes[startIndex + matchedLength] === KEY_BYTES[matchedLength])
    matchedLength += 1;
  return matchedLength === KEY_BYTES.length;
}

/** Counts the records of a backup file by a native byte search, which is much faster than parsing it. */
export class RecordCounter {
  recordCount = 0;
  /** The end of the previous chunk, where a key may have started. */
  private tail = new Uint8Array(0);

  writeChunk(chunk: Uint8Array): void {
    const bytes = new Uint8Array(this.tail.length + chunk.length);
    bytes.set(this.tail);
    bytes.set(chunk, this.tail.length);
    for (let index = bytes.indexOf(QUOTE_BYTE); index !== -1; index = bytes.indexOf(QUOTE_BYTE, index + 1)) {
      if (bytes[index + CLOSING_QUOTE_OFFSET] === QUOTE_BYTE && hasKeyAt(bytes, index)) this.recordCount += 1;
    }
    this.tail = bytes.slice(-CLOSING_QUOTE_OFFSET);
  }
}
