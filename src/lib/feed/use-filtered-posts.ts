import type { FeedItem } from '@kkachi/contract/feed';
import { useMemo } from 'react';

import { useSetting } from '@/lib/settings/use-setting';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { filterReason, type FilterReason } from './post-filter';
import { revealToggled } from './revealed-slice';

export interface FilteredPosts {
  posts: FeedItem[];
  /** The posts that a filter caught, whether or not they are revealed, by id. */
  caught: Map<string, FilterReason>;
  isRevealed: boolean;
  toggleRevealed: () => void;
}

export function useFilteredPosts(listId: string, items: FeedItem[]): FilteredPosts {
  const dispatch = useAppDispatch();
  const isRevealed = useAppSelector((state) => state.revealed.includes(listId));
  const [adultFilter] = useSetting('adultFilter');
  const [spoilerFilter] = useSetting('spoilerFilter');
  const [spoilerKeywords] = useSetting('spoilerKeywords');

  return useMemo(() => {
    const caught = new Map<string, FilterReason>();
    for (const post of items) {
      const reason = filterReason(post, { adultFilter, spoilerFilter, spoilerKeywords });
      if (reason) caught.set(post.id, reason);
    }
    const posts = isRevealed ? items : items.filter(({ id }) => !caught.has(id));
    return { posts, caught, isRevealed, toggleRevealed: () => dispatch(revealToggled(listId)) };
  }, [items, adultFilter, spoilerFilter, spoilerKeywords, isRevealed, dispatch, listId]);
}
