/** Hermes provides this. Its usual declaration is in the DOM library, which the app leaves out. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
