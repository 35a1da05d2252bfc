import { filetypemime } from 'magic-bytes.js';

/** Enough of a file to tell its type. */
export const HEAD_BYTES = 64;

const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
  ['image/avif', 'avif'],
  ['image/heif', 'heic'],
]);

/** A gallery goes by the extension, and addresses and headers often lie. Undefined for all but photos. */
export function photoExtension(head: Uint8Array): string | undefined {
  return filetypemime(head)
    .map((type) => EXTENSIONS.get(type))
    .find(Boolean);
}
