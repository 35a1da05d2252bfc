import { findBoard, type SiteId } from '@kkachi/contract/catalogue';

import { joinMeta } from '@/lib/i18n/format';
import { siteLabel } from '@/lib/i18n/site-label';

import { hostOf, siteAt } from './addresses';
import type { PostLink } from './post-link';

type Source = Pick<PostLink, 'boardId' | 'url'>;

export function siteIdOf({ boardId, url }: Source): SiteId | undefined {
  return findBoard(boardId)?.siteId ?? siteAt(url)?.id;
}

/** "Clien · 알뜰구매", or as much of that as is known. */
export function describeSource(post: Source): string {
  const siteId = siteIdOf(post);
  return joinMeta(siteId ? siteLabel(siteId) : hostOf(post.url), findBoard(post.boardId)?.name);
}
