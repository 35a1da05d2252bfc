import { buildSync } from 'esbuild';

import { fromRoot } from './project';

const bundles = new Map<string, string>();

/** JavaScript for a page: it calls one export of a module of ours, and evaluates to the result. */
export function browserScript(path: string, exportName: string, argument?: unknown): string {
  if (!bundles.has(path)) {
    const options = { bundle: true, minify: true, globalName: 'bundled' };
    bundles.set(
      path,
      buildSync({ ...options, entryPoints: [fromRoot(path)], write: false }).outputFiles[0]!.text,
    );
  }
  return `(()=>{${bundles.get(path)}return bundled.${exportName}(${JSON.stringify(argument)})})()`;
}
