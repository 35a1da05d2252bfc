import type { Board } from '@kkachi/contract/catalogue';
import { collapseSpaces } from '@kkachi/contract/fold';
import { LIMITS } from '@kkachi/contract/limits';
import { isStorable } from '@kkachi/contract/text';
import { titleMarks } from '@kkachi/contract/title-marks';

import type { ListedPost } from './listed-post';
import { readCount } from './read-count';
import { readTime } from './read-time';
import type { Row } from './site-reader';

const MAX_TITLE_LENGTH = 300;
const MAX_LABEL_LENGTH = 60;
const POST_NO = /^(?:\w{1,40}-)?\d{1,20}$/;
const PLACEHOLDER_IMAGE = /no_?image|no_?img/i;
export const CUT_MARK = /(?:\.\.\.|…)$/;
const CUT_WORD = new RegExp(`[가-힣]+${CUT_MARK.source}`);

function cleanText(text: string | undefined, maxLength: number): string {
  const bounded = collapseSpaces(text ?? '').slice(0, maxLength);
  // Checked after cutting, which can itself split an emoji in half.
  if (isStorable(bounded)) return bounded.trimEnd();
  return collapseSpaces(Array.from(bounded).filter(isStorable).join(''));
}

/** Phones refuse plain http images. */
function httpsAddress(address: string, base: string): string | null {
  if (!/^(?:https?:)?\//i.test(address) || !URL.canParse(address, base)) return null;
  const url = new URL(address, base);
  url.protocol = 'https:';
  return url.href.length <= LIMITS.addressLength ? url.href : null;
}

/** Null for an odd row: one with no proper number, title, address or time. */
export function rowToPost(row: Row, board: Board, now: Date, pageAddress: string): ListedPost | null {
  const title = cleanText(row.title, MAX_TITLE_LENGTH);
  const time = readTime(cleanText(row.time, MAX_LABEL_LENGTH), now.getTime());
  const url = httpsAddress(row.url, pageAddress);
  if (!title || !time || !url || !POST_NO.test(row.postNo)) return null;

  // In a deal's title a last `스포...` is what is left of 스포츠, and no warning.
  const marks = titleMarks(board.group === 'deal' ? title.replace(CUT_WORD, '') : title);
  const category = cleanText(row.category, MAX_LABEL_LENGTH);
  const categoryMarks = category ? titleMarks(`[${category}]`) : marks;
  const thumbnail = row.thumbnail?.trim() ?? '';
  return {
    boardId: board.id,
    id: `${board.siteId}:${row.postNo}`,
    title,
    url,
    author: cleanText(row.author, MAX_LABEL_LENGTH),
    postedAt: new Date(time.at).toISOString(),
    upvotes: readCount(row.upvotes),
    comments: Math.max(0, readCount(row.comments)),
    thumbnailUrl: PLACEHOLDER_IMAGE.test(thumbnail) ? null : httpsAddress(thumbnail, pageAddress),
    adult: marks.adult || categoryMarks.adult,
    ended: board.group === 'deal' && (row.ended === true || marks.ended || categoryMarks.ended),
    spoiler: marks.spoiler || categoryMarks.spoiler,
    timePrecision: time.precision,
    titleCut: CUT_MARK.test(title),
  };
}
