import { BOARDS, type Board, type SiteId } from '@kkachi/contract/catalogue';
import { foldText } from '@kkachi/contract/fold';
import iconv from 'iconv-lite';

import { listAddress, searchAddress, titleFeedAddress } from '../../relay/src/sites/page-addresses';
import type { PostStore } from './post-store';
import { expectedItem } from './site-post';
import { EUC_KR_HTML, XML, type Markup, type ShownPost } from './stand-in';
import { STAND_INS } from './stand-ins';

const PAGE_NUMBER = /[?&/](?:page|p|pg|po)[=/](\d+)/;
const SEARCH_TEXT = /[?&](?:keyword|search_keyword|s_keyword|s_key|stx|sk|k)=([^&]*)/;

function searchText(url: URL, contentType: string | undefined): string {
  const bytes = (SEARCH_TEXT.exec(url.search)?.[1] ?? '').replace(/%([\da-f]{2})/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return iconv.decode(Buffer.from(bytes, 'latin1'), contentType === EUC_KR_HTML ? 'cp949' : 'utf8');
}

/** Such sites write what CP949 lacks, an emoji for one, as a character reference. */
function toCp949(text: string): Uint8Array<ArrayBuffer> {
  const encodable = text.replace(/[^\s -~가-힣]/gu, (character) => `&#${character.codePointAt(0)};`);
  return new Uint8Array(iconv.encode(encodable, 'cp949'));
}

function respond(body: Markup, contentType = 'text/html; charset=utf-8'): Response {
  const text = String(body);
  return new Response(contentType === EUC_KR_HTML ? toCp949(text) : text, {
    headers: { 'Content-Type': contentType },
  });
}

/** The list, search results or feed at a site's real address, if it is one. */
export function answerList(url: URL, siteId: SiteId, store: PostStore): Response | undefined {
  const site = STAND_INS[siteId];
  const query = searchText(url, site.contentType);
  const number = Number(PAGE_NUMBER.exec(url.href)?.[1] ?? 1);
  const shown = (board: Board, page: number): ShownPost[] =>
    store
      .posts(board)
      .filter((post) => foldText(post.title).includes(foldText(query)))
      .slice((page - 1) * site.pageSize, page * site.pageSize)
      .map((post) => ({ ...expectedItem(board, post), key: board.key, no: post.no }));

  for (const board of BOARDS.filter((candidate) => candidate.siteId === siteId)) {
    if (site.titleFeed && url.href === titleFeedAddress(board))
      return respond(site.titleFeed(shown(board, 1)), XML);
    // Some sites count their pages from 0.
    const page = [number, number + 1].find(
      (candidate) =>
        url.href === (query ? searchAddress(board, query, candidate) : listAddress(board, candidate)),
    );
    if (page) {
      const rows = shown(board, page).map((post) => site.row(post, store.now()));
      return respond(site.list(rows, board.key), site.contentType);
    }
  }
  return undefined;
}
