import { errorReplySchema } from '@kkachi/contract/errors';
import { feedItemSchema } from '@kkachi/contract/feed';
import { Command, InvalidArgumentError } from 'commander';

import { DEFAULT_BOARD_ID, DEMO_SITES_PORT, type EmitRequest } from './emit-request';

type Options = Omit<EmitRequest, 'title' | 'boardId'> & { board: string; to: string };

function parseCount(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Give a whole number.');
  return Number(text);
}

async function emit(title: string, { board, to, ...fields }: Options): Promise<void> {
  const response = await fetch(`${to.replace(/\/$/, '')}/emit`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...fields, title, boardId: board }),
  }).catch((error: unknown) =>
    program.error(`Nothing answers at ${to} (${String(error)}). Is "npm run demo" running?`),
  );

  if (!response.headers.get('Content-Type')?.includes('json')) program.error(`${to} is not a stand-in.`);
  const reply: unknown = await response.json();
  if (!response.ok) program.error(errorReplySchema.parse(reply).error.message);
  const post = feedItemSchema.parse(reply);
  console.log(`${post.id} "${post.title}": ${post.upvotes} upvotes, ${post.comments} comments`);
}

const program: Command = new Command('npm run emit --')
  .description('Puts a post on a stand-in site. The same title again changes that post.')
  .argument('<title>')
  .option('--board <id>', 'the board to post on', DEFAULT_BOARD_ID)
  .option('--upvotes <count>', 'its upvotes', parseCount)
  .option('--comments <count>', 'its comments', parseCount)
  .option('--id <postId>', 'the post to change, when its title changes too')
  .option('--adult', 'mark it adult')
  .option('--spoiler', 'mark it a spoiler')
  .option('--ended', 'mark the deal ended')
  .option('--to <origin>', 'the stand-in sites or the in-memory relay', `http://127.0.0.1:${DEMO_SITES_PORT}`)
  .action(emit);

void program.parseAsync();
