import { BOARDS, type Board } from '@kkachi/contract/catalogue';
import { DAY_MS, MINUTE_MS } from '@kkachi/contract/limits';

import type { SitePost } from '../site-post';
import { thumbnailName } from '../thumbnails';
import { chance, choose } from './chance';
import type { Headline } from './chatter';
import { headlines } from './headlines';

const KOREAN_NAMES = [
  ['졸린', '알뜰한', '새벽', '느긋한', '배고픈', '파란', '동네', '퇴근한', '수줍은', '겨울'],
  ['수달', '감자', '고래', '참새', '두부', '산책러', '다람쥐', '호빵', '구름', '너구리'],
];
const ENGLISH_NAMES = [
  ['quiet', 'thrifty', 'amber', 'lazy', 'salty', 'brisk', 'paper'],
  ['_wombat', '_heron', 'otter42', '_kettle', 'finch', '_lantern', 'moth7'],
];

function inventPost(
  board: Board,
  [title, picture]: Headline,
  index: number,
): Omit<SitePost, 'no' | 'postedAt'> {
  const luck = (label: string | number): number => chance(board.id, index, label);
  const names = /[가-힣]/.test(title) ? KOREAN_NAMES : ENGLISH_NAMES;
  // Most posts get a few votes, and a few get most of them.
  const heat = luck('heat') ** 3 * (board.group === 'deal' ? 90 : 320);
  return {
    title,
    author: names.map((parts, place) => choose(parts, luck(place))).join(''),
    upvotes: Math.round(heat + 5 * luck('upvotes')),
    comments: Math.round((heat * 0.7 + 9) * luck('comments')),
    thumbnail: picture && luck('plain') > 0.08 ? thumbnailName(picture, index + board.id.length) : null,
    ended: board.group === 'deal' && index % 11 === 3,
  };
}

/** A board's past, newest first. Without a `count` it is as long as it can be with no title repeated. */
export function samplePosts(board: Board, now: Date, count?: number): SitePost[] {
  const titles = headlines(board, 0);
  for (let round = 1; titles.length < (count ?? 0); round++) titles.push(...headlines(board, round));
  // The same all day, so that a restarted demo does not give its relay every post a second time.
  const day = 100 + (Math.floor(now.getTime() / DAY_MS) % 900);
  const newestNo = (day * 100 + BOARDS.findIndex(({ id }) => id === board.id) + 1) * 10_000;
  return titles.slice(0, count).map((headline, index) => {
    const place = index + 0.2 + 0.7 * chance(board.id, index, 'age');
    const minutesAgo = Math.min(8 * place + 0.4 * place ** 2, 32 * place);
    return {
      ...inventPost(board, headline, index),
      no: String(newestNo - index),
      postedAt: now.getTime() - Math.round(minutesAgo * MINUTE_MS),
    };
  });
}

/** The post that arrives `turn` places after a board's past. Titles return oldest first, far from their twins. */
export function arrivingPost(board: Board, turn: number): Omit<SitePost, 'no' | 'postedAt'> {
  const titles = headlines(board, board.group === 'deal' ? 1 + Math.floor(turn / 20) : 0).reverse();
  return { ...inventPost(board, titles[turn % titles.length]!, turn), upvotes: 0, comments: 0, ended: false };
}
