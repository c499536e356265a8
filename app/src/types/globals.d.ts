/** Hermes provides this. Its usual declaration is in the DOM library, which the app leaves out. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}

/** Expo provides this, for UTF-8 only. */
declare class TextDecoder {
  constructor(label: 'utf-8', options: { fatal: boolean });
  decode(bytes?: Uint8Array, options?: { stream: boolean }): string;
}
