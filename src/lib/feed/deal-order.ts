import type { FeedItem } from '@kkachi/contract/feed';

export const DEAL_ORDERS = ['newest', 'hottest'] as const;
export type DealOrder = (typeof DEAL_ORDERS)[number];

function byNewest(a: FeedItem, b: FeedItem): number {
  return Date.parse(b.postedAt) - Date.parse(a.postedAt);
}

// The best deals sell out first, and would otherwise fill the top with things that nobody can buy.
function byHottest(a: FeedItem, b: FeedItem): number {
  return (
    Number(a.ended) - Number(b.ended) || b.upvotes - a.upvotes || b.comments - a.comments || byNewest(a, b)
  );
}

export function orderDeals(deals: readonly FeedItem[], order: DealOrder): FeedItem[] {
  return [...deals].sort(order === 'newest' ? byNewest : byHottest);
}
