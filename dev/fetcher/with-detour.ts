import { browserScript } from '../tools/browser-script';

/** A stand-in page that loads its photos and ads from the stand-in server. Its encoding is kept. */
export function withDetour(page: Buffer, sitesOrigin: string): Buffer<ArrayBuffer> {
  const tag = `<script>${browserScript('dev/fetcher/detour.ts', 'start', sitesOrigin)}</script>`;
  // Latin-1 maps each byte to one character and back, whatever the page's own encoding is.
  const bytes = page.toString('latin1');
  const opening = /<head\b[^>]*>(\s*<meta[^>]*charset[^>]*>)?/i.exec(bytes) ?? /<!doctype[^>]*>/i.exec(bytes);
  const at = opening ? opening.index + opening[0].length : 0;
  return Buffer.from(bytes.slice(0, at) + tag + bytes.slice(at), 'latin1');
}
