import { findAdHost } from '../../ad-list/match';
import { parseAddress, parseSourceSet } from '../address';

/** Put on an element whose address was refused. */
export const BLOCKED_MARK = 'data-kkachi-blocked';

export interface AdFilter {
  /** Whether the address is an ad's. A refusal is counted. */
  refuses(address: string): boolean;
  cleanSourceSet(sourceSet: string): string;
  cleanCss(css: string): string;
  cleanScript(code: string): string;
}

const CSS_IMPORT = /@import\s*(?:url\(\s*)?["']?([^"')\s;]+)[^;]*;?/gi;
const CSS_ADDRESS = /url\(\s*(?:"([^"]*)"|'([^']*)'|([^()\s]*))\s*\)/gi;
// `import()` is syntax, so no hook sees it; but an address that is spelled out can be taken away.
const SCRIPT_IMPORT = /(\bimport\s*\(\s*|\bimport\s*|\bfrom\s*)(["'`])((?:https?:)?\/\/[^"'`\s]+)\2/g;

export function createAdFilter(base: () => string, onRefused: (host: string) => void): AdFilter {
  function refuses(address: string): boolean {
    const url = address.startsWith('data:') ? null : parseAddress(address, base());
    const host = url && findAdHost(url);
    if (host) onRefused(host);
    return Boolean(host);
  }

  return {
    refuses,
    cleanSourceSet(sourceSet) {
      const candidates = parseSourceSet(sourceSet);
      const kept = candidates.filter(({ address }) => !refuses(address));
      if (kept.length === candidates.length) return sourceSet;
      return kept.map(({ address, size }) => `${address} ${size}`).join(', ');
    },
    cleanCss: (css) =>
      css
        .replace(CSS_IMPORT, (rule, address: string) => (refuses(address) ? '' : rule))
        .replace(CSS_ADDRESS, (value, double?: string, single?: string, bare?: string) =>
          refuses(double ?? single ?? bare ?? '') ? 'none' : value,
        ),
    cleanScript: (code) =>
      code.replace(SCRIPT_IMPORT, (statement, lead: string, quote: string, address: string) =>
        refuses(address) ? `${lead}${quote}about:invalid${quote}` : statement,
      ),
  };
}
