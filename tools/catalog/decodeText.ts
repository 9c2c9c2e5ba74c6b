import { TextDecoder } from '@exodus/bytes/encoding.js';
import { ensureString } from 'ensure-string';

// Polyfill: Node 20's TextDecoder returns C1 controls for the quotation marks and dashes of Windows-1252.
globalThis.TextDecoder = TextDecoder;

/** Decodes `bytes` of UTF-8, Windows-1252, or UTF-16 with a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  return ensureString(bytes);
}
