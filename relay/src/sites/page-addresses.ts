import type { Board } from '@kkachi/contract/catalogue';
import iconv from 'iconv-lite';

import { SITE_READERS } from './site-readers';

function percentEncode(text: string, encoding: 'cp949' | 'utf8'): string {
  // A form sends a character that its encoding lacks as a reference. Left to iconv, it would become `?`.
  const encodable = text.replace(/\P{ASCII}/gu, (character) =>
    iconv.decode(iconv.encode(character, encoding), encoding).includes('?')
      ? `&#${character.codePointAt(0)};`
      : character,
  );
  return Array.from(iconv.encode(encodable, encoding), (byte) => {
    const character = String.fromCharCode(byte);
    return /\w/.test(character) ? character : `%${byte.toString(16).toUpperCase().padStart(2, '0')}`;
  }).join('');
}

/** Pages count from 1. Null when the site has no such page. */
export function listAddress(board: Board, page: number): string | null {
  const reader = SITE_READERS[board.siteId];
  return page > (reader.lastPage ?? Infinity) ? null : reader.listAddress(board.key, page);
}

/** Null when the board is not searchable. */
export function searchAddress(board: Board, query: string, page: number): string | null {
  const reader = SITE_READERS[board.siteId];
  if (!board.searchable || !reader.searchAddress) return null;
  return reader.searchAddress(board.key, percentEncode(query, reader.queryEncoding ?? 'utf8'), page);
}

/** Only deals are worth the second request: a cut title hides keywords from alerts. */
export function titleFeedAddress(board: Board): string | null {
  return board.alertable ? (SITE_READERS[board.siteId].titleFeedAddress?.(board.key) ?? null) : null;
}
