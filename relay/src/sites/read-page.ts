import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findBoard, type Board } from '@kkachi/contract/catalogue';
import { Command, InvalidArgumentError } from 'commander';

import { toFeedItem } from './listed-post';
import { readList } from './read-list';

function parseBoard(id: string): Board {
  const board = findBoard(id);
  if (!board) throw new InvalidArgumentError('No board has that id. Ids look like ppomppu-ppomppu.');
  return board;
}

function parseFile(file: string): Buffer {
  try {
    // npm runs scripts at the project's root, wherever it was called.
    return readFileSync(path.resolve(process.env.INIT_CWD ?? '', file));
  } catch (error) {
    throw new InvalidArgumentError(error instanceof Error ? error.message : String(error));
  }
}

function parseNow(text: string): Date {
  // Without a zone the result would depend on the machine.
  const now = new Date(text);
  if (!/^\d{4}-.+T.+(?:Z|[+-]\d\d:?\d\d)$/.test(text) || Number.isNaN(now.getTime())) {
    throw new InvalidArgumentError('Give a time with its zone, such as 2026-07-04T21:15:00+09:00.');
  }
  return now;
}

const program: Command = new Command('read-page')
  .description('Prints the feed items of a saved list page as a JSON array.')
  .argument('<boardId>', 'the board to read it as', parseBoard)
  .argument('<file>', 'the saved page', parseFile)
  .option('--now <ISO>', 'when the page was saved (default: now)', parseNow)
  .option('--charset <LABEL>', 'the charset of its Content-Type header')
  .action((board: Board, bytes: Buffer, { now = new Date(), charset }: { now?: Date; charset?: string }) => {
    const reading = readList({ bytes, charset }, { board, now });
    if (reading.kind === 'failed') program.error(`Not a list of ${board.id}: ${reading.cause}`);
    process.stdout.write(`${JSON.stringify(reading.posts.map(toFeedItem), null, 2)}\n`);
  });

program.parse();
