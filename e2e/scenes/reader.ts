import { sampleItems } from '../../dev/sites/sample-items';
import { someBoards } from '../../test/app/builders';
import type { StoreSeed } from '../../test/app/storage-entries';
import type { Stage } from '../support/scene';

const NEW_POSTS: Record<string, number> = {
  'ppomppu-ppomppu': 3,
  'clien-jirum': 1,
  'ozbargain-deals': 0,
  'ruliweb-best_humor': 4,
  'theqoo-hot': 0,
  'geeknews-news': 0,
};

/** Opens the app of someone who follows six boards and has read them before. */
export async function openAsReader(
  { app, relay }: Stage,
  path: string,
  state: StoreSeed = {},
): Promise<void> {
  const postIds: string[] = [];
  const items = someBoards(...Object.keys(NEW_POSTS)).map((board) => {
    const posts = sampleItems(board.boardId);
    relay.fill(board.boardId, posts.length, (index) => posts[index]!);
    postIds.push(posts[4]!.id);
    return { ...board, lastSeenPostId: posts[NEW_POSTS[board.boardId]!]!.id };
  });
  await app.open(path, { state: { boards: { items }, opened: { postIds }, ...state } });
}
