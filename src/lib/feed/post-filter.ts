import type { FeedItem } from '@kkachi/contract/feed';
import { foldText } from '@kkachi/contract/fold';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Settings } from '@/lib/settings/settings';

export type SpoilerSettings = Pick<Settings, 'spoilerFilter' | 'spoilerKeywords'>;
export type FilterSettings = SpoilerSettings & Pick<Settings, 'adultFilter'>;
export type FilterReason = 'adult' | 'spoiler';

type TitledPost = Pick<FeedItem, 'title' | 'spoiler'>;

// A feed is filtered again with every page that it gains, so nothing is folded twice.
const foldedTitle = weakMapMemoize((post: TitledPost) => foldText(post.title));
// A keyword that folds to nothing would hide every post.
const foldedKeywords = weakMapMemoize((keywords: string[]) => keywords.map(foldText).filter(Boolean));

/** True when the spoiler filter is on, and the post has a spoiler tag or one of the person's keywords. */
export function isSpoiler(post: TitledPost, settings: SpoilerSettings): boolean {
  if (!settings.spoilerFilter) return false;
  return (
    post.spoiler || foldedKeywords(settings.spoilerKeywords).some((word) => foldedTitle(post).includes(word))
  );
}

/** Which filter hides a post, if any. */
export function filterReason(
  post: TitledPost & Pick<FeedItem, 'adult'>,
  settings: FilterSettings,
): FilterReason | null {
  if (settings.adultFilter && post.adult) return 'adult';
  return isSpoiler(post, settings) ? 'spoiler' : null;
}
