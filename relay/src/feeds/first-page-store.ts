export interface SavedPage {
  boardId: string;
  /** A `FeedPage` as JSON. */
  body: string;
  checkedAt: Date;
}

/** Each board's first page, kept where a restarted relay and other relay processes find it. */
export interface FirstPageStore {
  load(boardIds: string[]): Promise<SavedPage[]>;
  /** Replaces the board's page, unless the saved one was checked later. */
  save(page: SavedPage): Promise<void>;
}
