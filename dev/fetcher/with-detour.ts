import { buildSync } from 'esbuild';

import { fromRoot } from '../tools/project';

let script: string | undefined;

function detourScript(): string {
  script ??= buildSync({
    entryPoints: [fromRoot('dev/fetcher/detour.ts')],
    bundle: true,
    minify: true,
    globalName: 'detour',
    write: false,
  }).outputFiles[0]!.text;
  return script;
}

/** A stand-in page that loads its photos and ads from the stand-in server. Its encoding is kept. */
export function withDetour(page: Buffer, sitesOrigin: string): Buffer<ArrayBuffer> {
  const tag = `<script>(()=>{${detourScript()}detour.start(${JSON.stringify(sitesOrigin)})})()</script>`;
  // Latin-1 maps each byte to one character and back, whatever the page's own encoding is.
  const bytes = page.toString('latin1');
  const opening = /<head\b[^>]*>/i.exec(bytes) ?? /<!doctype[^>]*>/i.exec(bytes);
  const at = opening ? opening.index + opening[0].length : 0;
  return Buffer.from(bytes.slice(0, at) + tag + bytes.slice(at), 'latin1');
}
