/** Stands where a board's id would, in routes and in the cache. */
export const ALL_DEALS = 'all-deals';

export type FeedSource =
  | { kind: 'board'; boardId: string }
  | { kind: 'search'; boardId: string; query: string }
  | { kind: 'deals'; boardIds: readonly string[] };

/** What a person would call the list: a board, its searches included, or All deals. */
export function listIdOf(source: FeedSource): string {
  return source.kind === 'deals' ? ALL_DEALS : source.boardId;
}

export function feedKey(source: FeedSource): string {
  switch (source.kind) {
    case 'board':
      return source.boardId;
    case 'search':
      return `${source.boardId}?${source.query}`;
    case 'deals':
      return `${ALL_DEALS}?${source.boardIds.join(',')}`;
  }
}
