import { BOARDS, type Board } from '@kkachi/contract/catalogue';

import type { BoardSource, PageOutcome } from './board-source';

interface CheckOptions {
  source: BoardSource;
  boards?: readonly Board[];
  print: (line: string) => void;
}

function describe(outcome: PageOutcome): string {
  if (outcome.kind === 'posts') {
    const newest = Math.max(...outcome.posts.map((post) => Date.parse(post.postedAt)));
    const minute = new Date(newest).toISOString().slice(0, 16).replace('T', ' ');
    const count = outcome.posts.length;
    return `${count} ${count === 1 ? 'post' : 'posts'}, the newest at ${minute} UTC`;
  }
  if (outcome.kind !== 'failed') return 'the check stopped before it was read';
  const rest = outcome.retryAfterMs ? `; try again in ${Math.ceil(outcome.retryAfterMs / 1000)} s` : '';
  return outcome.cause + rest;
}

function summarise(boards: readonly Board[], working: readonly Board[]): string[] {
  const deals = (among: readonly Board[]): number => among.filter((board) => board.alertable).length;
  const count = `Working: ${working.length} of ${boards.length} boards, ${deals(working)} of ${deals(boards)} deal boards.`;
  if (working.length === boards.length) return [count];
  return [
    count,
    working.length === 0
      ? 'Nothing could be read. Check that this machine reaches the internet, and that SITES_ORIGIN is unset or right.'
      : 'The relay runs without the rest, and the app marks them as unavailable.',
    'A site that refuses this server may accept another network. For a redesign, save its page and run read-page.',
  ];
}

/** Reads each board's first page once, and prints what worked and why the rest did not. */
export async function checkSites({ source, boards = BOARDS, print }: CheckOptions): Promise<boolean> {
  // Sites are read side by side. Asked as polls, no board is turned away for having queued too long.
  const checks = boards.map((board) => ({ board, reading: source.list(board, 1, 'polling') }));
  const width = Math.max(...boards.map((board) => board.id.length));
  const working: Board[] = [];

  for (const { board, reading } of checks) {
    const outcome = await reading;
    if (outcome.kind === 'posts') working.push(board);
    print(
      `${outcome.kind === 'posts' ? 'ok    ' : 'FAILED'}  ${board.id.padEnd(width)}  ${describe(outcome)}`,
    );
  }
  for (const line of ['', ...summarise(boards, working)]) print(line);
  return working.length === boards.length;
}
