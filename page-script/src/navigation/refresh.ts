import { attributeOf, withAttribute, type Tag } from '../markup';

const HELD = 'kkachi-refresh';

/** Renames a refresh, so that the web view does not follow it by itself. */
export function holdRefresh(tag: Tag): Tag | null {
  const refreshes = tag.name === 'meta' && attributeOf(tag, 'http-equiv')?.toLowerCase() === 'refresh';
  return refreshes ? withAttribute(tag, 'http-equiv', HELD) : null;
}

/** Calls back when a held refresh falls due. One with no address would only reload, and is dropped. */
export function whenRefreshIsDue(callback: (address: string) => void): void {
  const content = document.querySelector(`meta[http-equiv="${HELD}"]`)?.getAttribute('content') ?? '';
  const [, seconds, address] = /^\s*([\d.]+)\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i.exec(content) ?? [];
  if (address) setTimeout(callback, Number(seconds) * 1000, address);
}
