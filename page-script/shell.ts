import { DARK_ENGINE, PAGE_SCRIPT } from './bundles.generated';
import { DARK_PAGE, type PageConfig, type PageOptions, type PageSource } from './page-options';
import { toScriptLiteral } from './script-literal';

function startScript({ url, nonce, scale, dark, block }: PageOptions, source: PageSource): string {
  const config: PageConfig = { url, nonce, scale, block, source, darkEngine: dark ? DARK_ENGINE : null };
  return `(function(){${PAGE_SCRIPT};pageScript.start(${toScriptLiteral(config)})})();`;
}

/**
 * The small page that gets the post, takes its ads out and then becomes it. A phone loads it with the post's
 * address as `baseUrl`; the web build passes `'parent'` and makes it a sandboxed frame's `srcdoc`.
 */
export function makeShellHtml(options: PageOptions, source: 'fetch' | 'parent' = 'fetch'): string {
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    options.dark ? `<style>html{background:${DARK_PAGE.background}}</style>` : '',
    `</head><body><script>${startScript(options, source)}</script></body></html>`,
  ].join('');
}

/** For a post loaded by its address. Inject it both before and after the content loads: it starts once. */
export function makeFallbackScript(options: PageOptions): string {
  return `${startScript(options, 'direct')}true;`;
}
