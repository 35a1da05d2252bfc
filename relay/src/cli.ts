#!/usr/bin/env node
import { BOARDS, findBoard, type Board } from '@kkachi/contract/catalogue';
import { Command, InvalidArgumentError } from 'commander';

import { description, version } from '../package.json';
import { checkSites } from './fetching/check-sites';
import { createBoardSource } from './fetching/create-board-source';
import { serve } from './serve';
import { readSettings, SettingError } from './settings';
import { formatWantedSites, readWantedSites } from './wanted-sites';

const SETTINGS_HELP = `
Settings, read from the environment:
  HOST, PORT       where to listen (127.0.0.1, 8787)
  DATA_DIR         folder of the embedded database (.data/relay)
  DATABASE_URL     use this PostgreSQL database instead; processes can share it
  POLL_SECONDS     time between reads of a board that a rule watches (30)
  SITES_ORIGIN     send https://host/path to $SITES_ORIGIN/host/path instead
  TRUSTED_PROXIES  how many proxies in front add to X-Forwarded-For (0)
  LIMIT_SCALE      multiplies every rate and connection limit (1)
  METRICS_PORT     serve Prometheus metrics on this port (off)
  METRICS_HOST     where the metrics listen (127.0.0.1)
  LOG_LEVEL        debug, info, warn, error or silent (info)`;

function print(text: string): void {
  process.stdout.write(`${text}\n`);
}

function addBoard(id: string, boards: Board[] = []): Board[] {
  const board = findBoard(id);
  if (!board) throw new InvalidArgumentError('The catalogue has no such board.');
  return [...boards, board];
}

const program = new Command('kkachi-relay')
  .description(description)
  .version(version)
  .addHelpText('afterAll', SETTINGS_HELP);

program
  .command('serve', { isDefault: true })
  .description('answer the app and poll the deal boards (the default)')
  .showHelpAfterError('The commands are serve, requests and check. See --help.')
  .action(() => serve(readSettings(process.env)));

program
  .command('requests')
  .description('list the communities that people asked for, most wanted first')
  .option('--json', 'print JSON')
  .action(async ({ json }: { json?: true }) => {
    const sites = await readWantedSites(readSettings(process.env));
    print(json ? JSON.stringify(sites, null, 2) : formatWantedSites(sites));
  });

program
  .command('check')
  .description("read each board's first page once, and say what worked and why the rest did not")
  .argument('[boardIds...]', 'only these boards', addBoard)
  .action(async (chosen: Board[]) => {
    const { pollSeconds, sitesOrigin } = readSettings(process.env);
    const source = createBoardSource({ pollSeconds, sitesOrigin });
    const allWorked = await checkSites({ source, boards: chosen.length > 0 ? chosen : BOARDS, print });
    source.close();
    process.exitCode = allWorked ? 0 : 1;
  });

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof SettingError) program.error(error.message);
  throw error;
}
